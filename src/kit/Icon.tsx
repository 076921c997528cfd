import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DRAWN_ICONS, STOCK_ICONS } from './icons';
import { useColor } from './palette';
import type { ColorName } from './theme';

export type IconName = keyof typeof STOCK_ICONS | keyof typeof DRAWN_ICONS;

type IconProps = { name: IconName; size?: number; tone?: ColorName; filled?: boolean; bold?: boolean };

const isDrawn = (name: IconName): name is keyof typeof DRAWN_ICONS => name in DRAWN_ICONS;

/** Decoration only: the control or text beside an icon carries its meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'strong',
  filled,
  bold,
}: IconProps): ReactElement {
  const color = useColor(tone);
  const pen = { fill: filled ? color : 'none', strokeWidth: bold ? 2.5 : 1.75 };
  if (isDrawn(name)) {
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={DRAWN_ICONS[name]} stroke={color} strokeLinecap="round" strokeLinejoin="round" {...pen} />
        </Svg>
      </View>
    );
  }
  const Stock = STOCK_ICONS[name];
  return (
    <View aria-hidden>
      <Stock size={size} color={color} {...pen} />
    </View>
  );
});

type IconTileProps = { name: IconName; large?: boolean; danger?: boolean };

export function IconTile({ name, large, danger }: IconTileProps): ReactElement {
  const shape = large ? 'size-12 rounded-tile' : 'size-8 rounded-[10px]';
  return (
    <View className={`items-center justify-center ${shape} ${danger ? 'bg-badWash' : 'bg-emberWash'}`}>
      <Icon name={name} size={large ? 24 : 18} tone={danger ? 'bad' : 'emberText'} />
    </View>
  );
}
