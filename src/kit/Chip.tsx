import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Given for a filter, left out for a chip that acts at once. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
};

export function Chip({ label, onPress, selected, icon, disabled }: ChipProps): ReactElement {
  const tone = selected ? 'onFill' : 'strong';
  const surface = selected ? 'border-ember bg-ember' : 'border-rule bg-panel';
  return (
    <Tap
      label={label}
      onPress={onPress}
      disabled={disabled}
      {...toggleState(selected)}
      className={`max-w-full flex-row items-center gap-1.5 rounded-full border px-4 py-2 ${surface}`}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Tap>
  );
}

/** A button that stays on is "pressed" in a browser and "selected" on a phone. */
export function toggleState(isOn: boolean | undefined): Record<string, boolean | undefined> {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn };
}

const FACT_KINDS = {
  sunken: { surface: 'bg-recess', tone: 'soft' },
  accent: { surface: 'bg-emberWash', tone: 'emberText' },
  onSlab: { surface: 'bg-white/10', tone: 'onSlab' },
  caution: { surface: 'bg-recess', tone: 'caution' },
} as const;

type FactProps = { label: string; icon?: IconName; kind?: keyof typeof FACT_KINDS };

/** A capsule that states something and cannot be pressed. */
export function Fact({ label, icon, kind = 'sunken' }: FactProps): ReactElement {
  const { surface, tone } = FACT_KINDS[kind];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-tile px-2.5 py-1 ${surface}`}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
