import type { Animation } from '../pose/animation';

const round = (value: number) => `${Math.round(value * 10) / 10}`;

/** Every key as it was solved: its free numbers, its landmarks and its readings. */
export function describeKeys({ keyPhases, frameAt }: Animation, only?: number): string {
  const describe = (phase: number, index: number) => {
    const { pose, skeleton } = frameAt(phase);
    const valueAt = (path: string) =>
      path
        .replace('s.', 'L.')
        .split('.')
        .reduce<unknown>((holder, field) => (holder as Record<string, unknown>)[field], pose);
    const solved = [...new Set(['x', 'y', 'z', 'pitch', ...pose.free])].map(
      path => `${path} ${round(Number(valueAt(path)))}`,
    );
    const points = Object.entries(skeleton.points).map(
      ([name, point]) => `${name} ${point.toArray().map(Math.round)}`,
    );
    const readings = Object.entries(skeleton.readings)
      .filter(([name]) => !/Reach|Miss/.test(name))
      .map(([name, value]) => `${name} ${Math.round(value)}`);
    return `key ${index}: ${solved.join('  ')}\n  landmarks: ${points.join('  ')}\n  readings: ${readings.join('  ')}`;
  };
  return keyPhases
    .map(describe)
    .filter((_, index) => only === undefined || index === only)
    .join('\n');
}
