import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FRAMES_PER_SECOND } from '../pose/tempo';

/** Pipes square RGB pictures through ffmpeg. */
export async function ffmpeg(
  size: number,
  pictures: Iterable<Buffer>,
  outputArguments: string[],
): Promise<void> {
  const input = `-v error -y -filter_threads 1 -f rawvideo -pix_fmt rgb24 -s ${size}x${size} -r ${FRAMES_PER_SECOND} -i -`;
  const child = spawn('ffmpeg', [...input.split(' '), ...outputArguments], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(child, 'close'),
    pipeline(Readable.from(pictures), child.stdin),
  ]);
  if (exitCode !== 0) throw new Error('ffmpeg failed');
}
