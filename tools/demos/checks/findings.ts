const ADVICE = {
  'hold-unmet':
    'free a number that can move it, give a closer first guess, or drop a hold that contradicts it',
  'joint-limit': 'ease that angle; for a wrist or forearm turn, change pole, thumb or fingers',
  unreachable: 'bring the target nearer, or hold the knee or elbow angle and free the trunk',
  jerk: 'add a middle key, allow more time, or keep the pole off the line of the limb and the limb from locking straight',
  slide: 'write the contact alike in both keys, lift it with a middle key, or set slides if it is meant to',
  'self-collision': 'move the limb outward or forward',
  'grip-changes': "keep the hands the same distance apart, for example with hold 'gripL.x'",
  'hand-across-bar': 'point thumb along the bar',
  'bar-off-rails': "hold 'gripL.z' at the rails' z",
  'bar-stretches': "hold 'gripL~x,y,z' (or 'hands~x,y,z') at one distance from the pivot",
  'through-floor': 'raise that part, or hold its height',
  'inside-prop': 'move the prop or the body apart',
  'line-through-body': 'move its anchor or a corner, so that it can lie round the limb',
  'prop-untouched': 'bring the body onto it',
  floating: 'lower the body, or mark the top of a jump with air',
  'off-balance': "move the hips over the contacts (hold 'com.z'), or set dynamic if momentum carries it",
  'muscle-idle': 'widen the range, correct primaryMuscles, or use tempo hold',
  'muscle-hidden': 'turn the view towards it',
  equipment: 'make props and tags agree',
};
export type Rule = keyof typeof ADVICE;

/** Keeps the worst case of each kind of fault. */
export class Findings {
  private readonly worst = new Map<string, { excess: number; text: string }>();

  /** Records a fault when `value` is over `limit`, or is not a number. */
  limit(rule: Rule, subject: string, value: number, limit: number, where = ''): void {
    if (value <= limit) return;
    const key = `${rule} ${subject.replace(/[LR]$/, '')}`;
    if (value <= (this.worst.get(key)?.excess ?? -Infinity)) return;
    this.worst.set(key, {
      excess: value,
      text: `${rule}: ${subject} by ${value.toFixed(1)} ${where} (${ADVICE[rule]})`,
    });
  }

  add(rule: Rule, text: string): void {
    this.worst.set(`${rule} ${text}`, { excess: 0, text: `${rule}: ${text} (${ADVICE[rule]})` });
  }

  list(): string[] {
    return [...this.worst.values()].map(({ text }) => text);
  }
}
