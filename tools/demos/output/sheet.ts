// Contact sheets, in pages small enough to be looked at without shrinking.
import type { Demo } from '../demo';
import { BACKGROUND, Renderer } from '../draw/renderer';
import { stage } from '../draw/scene';
import { range } from '../math';
import { animate, type Animation } from '../pose/animation';
import { ffmpeg } from './ffmpeg';

type Shot = { phase: number; view?: number[] };
const PAGE_SIZE = 1280;
const LABEL_HEIGHT = 18;

/** Evenly spaced moments: from the first key to the last, or round one side of a cycle. */
function moments({ isCycle, keyPhases, motion }: Animation, count: number): Shot[] {
  return range(count).map(step => ({
    phase: isCycle ? step / count / (motion.alternate ? 2 : 1) : (keyPhases.at(-1)! * step) / (count - 1),
  }));
}

/** From the left, unless a wall stands there. */
function sideView({ motion }: Animation): number[] {
  const isWalled = motion.props?.some(prop => prop.kind === 'wall' && prop.x !== undefined && prop.x > 0);
  return [isWalled ? -90 : 90, 3];
}

function forReview(animation: Animation): Shot[] {
  const { motion, peakPhase, isCycle } = animation;
  if (isCycle) return range(6).map(step => ({ phase: step / 6 }));
  const otherSide = motion.alternate ? { phase: peakPhase + 0.5 } : { phase: 0, view: sideView(animation) };
  return [...moments(animation, 4), otherSide, { phase: peakPhase, view: sideView(animation) }];
}

export const SHEET_MODES = {
  base: {
    size: 310,
    shots: (animation: Animation): Shot[] => [
      ...[0, 0.5, 1].map(share => ({ phase: share * animation.peakPhase })),
      { phase: animation.peakPhase, view: sideView(animation) },
    ],
  },
  compact: { size: 208, shots: ({ peakPhase }: Animation): Shot[] => [{ phase: 0 }, { phase: peakPhase }] },
  strip: {
    size: 208,
    shots: (animation: Animation): Shot[] =>
      moments(animation, animation.isCycle && animation.motion.keys.length > 4 ? 12 : 6),
  },
  blind: { size: 250, shots: forReview },
};
export type SheetOptions = { mode: keyof typeof SHEET_MODES; out: string; size?: number; view?: number[] };

/** Returns the paths of the pages. */
export async function writeSheets(
  demos: Demo[],
  { mode, out, view, size = SHEET_MODES[mode].size }: SheetOptions,
): Promise<string[]> {
  const renderer = new Renderer(size);
  const columns = mode === 'blind' ? 6 : Math.max(1, Math.floor(PAGE_SIZE / size));
  const tilesAPage =
    columns * (mode === 'blind' ? 4 : Math.max(1, Math.round(PAGE_SIZE / (size + LABEL_HEIGHT))));
  const pages: { rgb: Buffer; label?: string }[][] = [];
  demos.forEach((demo, index) => {
    const animation = animate(demo.motion);
    const { meshesAt, cameraAt } = stage(demo, animation);
    const camera = cameraAt(view ?? demo.motion.view);
    const tiles = SHEET_MODES[mode].shots(animation).map((shot, place) => ({
      rgb: renderer.render(meshesAt(shot.phase), shot.view ? cameraAt(shot.view) : camera).rgb,
      label: place ? undefined : mode === 'blind' ? `${index + 1}` : demo.name.replace(/[^\w -]/g, ' '),
    }));
    if (!pages.length || pages.at(-1)!.length + tiles.length > tilesAPage) pages.push([]);
    pages.at(-1)!.push(...tiles);
  });

  const paths = pages.map((_, index) => (index ? out.replace(/(\.\w+)$/, `-${index + 1}$1`) : out));
  for (const [index, tiles] of pages.entries()) {
    const across = Math.min(columns, tiles.length);
    const labels = tiles.flatMap(({ label }, place) => {
      const [x, y] = [
        (place % across) * (size + 2) + 6,
        Math.floor(place / across) * (size + LABEL_HEIGHT + 2) + 3,
      ];
      return label ? [`drawtext=text='${label}':x=${x}:y=${y}:fontsize=15:fontcolor=white`] : [];
    });
    const grid = `tile=${across}x${Math.ceil(tiles.length / across)}:padding=2:color=0x1B1A18`;
    const filters = [`pad=iw:ih+${LABEL_HEIGHT}:0:${LABEL_HEIGHT}:${BACKGROUND}`, grid, ...labels];
    await ffmpeg(
      size,
      tiles.map(tile => tile.rgb),
      ['-vf', filters.join(), '-frames:v', '1', paths[index]],
    );
  }
  return paths;
}
