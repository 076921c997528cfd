import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import type { Exercise } from '@/catalog/exercise';
import { FLOOR_POSITIONS } from '@/catalog/tags';
import type { Motion } from './motion';
import { toPose } from './pose/pose';

/** Raise this when a change to the renderer should redraw every video. */
const LOOK_VERSION = 1;

export type Demo = Exercise & { motion: Motion };

export function hasMat({ motion, position, equipment }: Demo): boolean {
  const isOnFloor = FLOOR_POSITIONS.some(floor => floor === position);
  const needsNone =
    equipment.includes('bodyweight') || equipment.includes('bench') || motion.travel || motion.slides;
  return motion.mat ?? (isOnFloor && !needsNone);
}

/** Neither the order of fields nor the last digits of a computed number change a picture. */
function canonical(_: string, value: unknown): unknown {
  if (typeof value === 'number') return Math.round(value * 1000);
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)));
}

/** A hash of all that decides a demo's pictures. Each video carries its own, as its comment. */
export function fingerprintOf(demo: Demo): string {
  const { base = {}, keys, ...settings } = demo.motion;
  const inputs = [
    LOOK_VERSION,
    settings,
    keys.map(key => toPose(base, key)),
    demo.primaryMuscles,
    demo.secondaryMuscles,
    hasMat(demo),
  ];
  return `demo-${createHash('sha256').update(JSON.stringify(inputs, canonical)).digest('hex').slice(0, 20)}`;
}

export function isFresh(demo: Demo, videoPath: string): boolean {
  return existsSync(videoPath) && readFileSync(videoPath).includes(fingerprintOf(demo));
}
