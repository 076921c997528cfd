import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-switch';
import type { IconName } from './Icon';
import { RowContent } from './ListRow';
import { Tap } from './Tap';
import { useColor } from './palette';

type SwitchRowProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  caption?: string;
  icon?: IconName;
  /** No padding, for use outside a card. */
  bare?: boolean;
};

// The library passes these on, though its types leave them out.
const OUT_OF_FOCUS_ORDER = { focusable: false, accessible: false };

/** The whole row is the switch. The library only draws it, as it reports no checked state. */
export function SwitchRow({ label, value, onChange, caption, icon, bare }: SwitchRowProps): ReactElement {
  const [ember, edge, knob] = [useColor('ember'), useColor('edge'), useColor('onSlab')];
  return (
    <Tap
      flat
      role="switch"
      label={label}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`flex-row items-center gap-3 ${bare ? '' : 'min-h-14 px-4 py-2.5'}`}
    >
      <RowContent label={label} caption={caption} icon={icon} />
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={value}
          circleSize={24}
          barHeight={30}
          circleBorderWidth={0}
          switchWidthMultiplier={2.1}
          switchLeftPx={2.4}
          switchRightPx={2.4}
          renderActiveText={false}
          renderInActiveText={false}
          backgroundActive={ember}
          backgroundInactive={edge}
          circleActiveColor={knob}
          circleInActiveColor={knob}
          {...OUT_OF_FOCUS_ORDER}
        />
      </View>
    </Tap>
  );
}
