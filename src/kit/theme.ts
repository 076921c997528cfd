/** Written out in full, because the class compiler finds class names by reading the source. */
export const TEXT_TONES = {
  strong: 'text-strong',
  soft: 'text-soft',
  faint: 'text-faint',
  emberText: 'text-emberText',
  good: 'text-good',
  bad: 'text-bad',
  caution: 'text-caution',
  onFill: 'text-onFill',
  panel: 'text-panel',
  slab: 'text-slab',
  onSlab: 'text-onSlab',
  onSlabSoft: 'text-onSlabSoft',
  onSlabEmber: 'text-onSlabEmber',
} as const;
export type Tone = keyof typeof TEXT_TONES;

const FILLS = ['page', 'ember', 'edge', 'rule', 'scrim', 'stage'] as const;

/** The colours of global.css that are needed as values too. */
export const COLOR_NAMES = [...(Object.keys(TEXT_TONES) as Tone[]), ...FILLS];
export type ColorName = (typeof COLOR_NAMES)[number];

/** For text inside a drawing, which takes no class names. */
export const CAPTION_FONT = 'Inter_500Medium';

export const GUTTER = 20;
export const MOTION_MS = { quick: 120, base: 200, slow: 400 } as const;
