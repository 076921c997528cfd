import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const KINDS = {
  accent: { surface: 'bg-ember', tone: 'onFill' },
  /** The accent on a charcoal block, where the light theme's own is too dark. */
  accentOnSlab: { surface: 'bg-onSlabEmber', tone: 'slab' },
  charcoal: { surface: 'bg-slab', tone: 'onSlab' },
  outline: { surface: 'border border-edge', tone: 'strong' },
  tint: { surface: 'bg-emberWash', tone: 'emberText' },
  danger: { surface: 'bg-bad', tone: 'onFill' },
  raised: { surface: 'bg-panel shadow-row', tone: 'strong' },
  sunken: { surface: 'bg-recess', tone: 'strong' },
  plain: { surface: '', tone: 'soft' },
  link: { surface: '', tone: 'emberText' },
  onSlab: { surface: 'border border-onSlabSoft', tone: 'onSlab' },
} as const;
export type ButtonKind = keyof typeof KINDS;

type ButtonProps = Omit<TapProps, 'children'> & {
  /** Replaces the label for a screen reader where the label alone is ambiguous: "Start Push A". */
  spokenLabel?: string;
  kind?: ButtonKind;
  icon?: IconName;
  iconFilled?: boolean;
  small?: boolean;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel, kind = 'accent', icon, iconFilled, small, className = '', ...rest } = props;
  const { surface, tone } = KINDS[kind];
  const size = small ? 'gap-1.5 px-4' : 'min-h-13 gap-2 px-5';
  return (
    <Tap
      label={spokenLabel ?? label}
      className={`flex-row items-center justify-center rounded-full py-2 ${size} ${surface} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} size={small ? 16 : 18} tone={tone} filled={iconFilled} />}
      <Text variant={small ? 'label' : 'bodyBold'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

type IconButtonProps = Omit<TapProps, 'children'> & {
  icon: IconName;
  kind?: ButtonKind;
  iconFilled?: boolean;
};

export function IconButton({
  icon,
  kind = 'plain',
  iconFilled,
  className = '',
  ...rest
}: IconButtonProps): ReactElement {
  const { surface, tone } = KINDS[kind];
  return (
    <Tap className={`size-11 items-center justify-center rounded-full ${surface} ${className}`} {...rest}>
      <Icon name={icon} tone={tone} filled={iconFilled} />
    </Tap>
  );
}
