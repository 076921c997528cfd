import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_TONES, type Tone } from './theme';

const VARIANTS = {
  display: 'font-bold text-display tracking-[-0.6px]',
  figure: 'font-bold text-figure tracking-[-0.5px] tabular-nums',
  title: 'font-bold text-title tracking-[-0.3px]',
  heading: 'font-bold text-heading tracking-[-0.2px]',
  body: 'font-regular text-body',
  bodyBold: 'font-semibold text-body',
  label: 'font-semibold text-label',
  caption: 'font-medium text-caption',
  overline: 'font-bold text-overline tracking-[0.8px] uppercase',
  tab: 'font-semibold text-[11px] leading-[14px]',
} as const;

type TextProps = NativeTextProps & { variant?: keyof typeof VARIANTS; tone?: Tone };

export function Text({ variant = 'body', tone, className = '', ...rest }: TextProps): ReactElement {
  const isAside = variant === 'caption' || variant === 'overline';
  const toneClass = TEXT_TONES[tone ?? (isAside ? 'faint' : 'strong')];
  return <NativeText className={`${VARIANTS[variant]} ${toneClass} ${className}`} {...rest} />;
}
