import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { type Demo, fingerprintOf } from '../demo';
import { Renderer } from '../draw/renderer';
import { stage } from '../draw/scene';
import { range } from '../math';
import { once } from '../once';
import type { Animation } from '../pose/animation';
import type { Beat } from '../pose/tempo';
import { ffmpeg } from './ffmpeg';

const VIDEO_SIZE = 640;
const THUMBNAIL_SIZE = 320;
const FEWEST_FRAMES = 32;
const renderer = once(() => new Renderer(VIDEO_SIZE));
const H264 = [
  '-vf trim=start_frame=1,setpts=PTS-STARTPTS,scale=out_color_matrix=bt709:out_range=tv,format=yuv420p',
  '-c:v libx264 -preset faster -crf 24 -profile:v high -threads 1',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -an -movflags +faststart -fflags +bitexact -f mp4',
].join(' ');
const WEBP = `-vf scale=${THUMBNAIL_SIZE}:-1:flags=lanczos -c:v libwebp -quality 80 -f webp`;

export async function writeVideo(demo: Demo, animation: Animation, folder: string): Promise<void> {
  const { meshesAt, cameraAt } = stage(demo, animation);
  const camera = cameraAt(demo.motion.view);
  const drawn = new Map<string, Buffer>();
  const draw = ({ phase, breath }: Beat) => {
    const key = `${phase} ${breath}`;
    if (!drawn.has(key)) drawn.set(key, renderer().render(meshesAt(phase, breath), camera).rgb);
    return drawn.get(key)!;
  };
  const { peakPhase } = animation;
  // Players may stumble at the seam, so a very short loop is written more than once.
  const beats = range(Math.ceil(FEWEST_FRAMES / animation.beats.length)).flatMap(() => animation.beats);
  const [thumbnail, video] = [demo.thumbFile, demo.videoFile].map(file => ({
    path: join(folder, file),
    draft: join(folder, `${file}.${process.pid}.tmp`),
  }));
  const pictures = [draw({ phase: peakPhase, breath: 0 }), ...beats.map(draw)];
  // One run of ffmpeg makes both files: the first picture is the thumbnail, and the rest are the loop.
  const videoArguments = `${H264} -g ${beats.length} -metadata comment=${fingerprintOf(demo)}`;
  try {
    await ffmpeg(VIDEO_SIZE, pictures, [
      ...WEBP.split(' '),
      '-frames:v',
      '1',
      thumbnail.draft,
      ...videoArguments.split(' '),
      video.draft,
    ]);
    // The video goes last, since its fingerprint vouches for both.
    for (const { draft, path } of [thumbnail, video]) renameSync(draft, path);
  } finally {
    for (const { draft } of [thumbnail, video]) rmSync(draft, { force: true });
  }
}
