const STEPS = [1, 2, 5, 10];

/** Three to five round values that enclose the data. Whole counts never get a fractional tick. */
export function ticksFor(values: readonly number[]): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const roughStep = Math.max(1, (high - low) / 3, high / 50);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEPS.find(each => each * magnitude >= roughStep) ?? 10);
  // The lowest point stays clear of the floor, where it would read as nothing.
  const first = Math.max(0, Math.ceil(low / step) - 1);
  const last = Math.max(first + 2, Math.ceil(high / step));
  return Array.from({ length: last - first + 1 }, (_, position) => (first + position) * step);
}
