import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text, type IconName } from '@/kit';
import { t } from '@/wording';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Coach: 'chat',
  Library: 'grid',
  Plans: 'plans',
  History: 'history',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-rule bg-panel" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-180 flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'emberText' : 'faint';
          const open = (): void => {
            // Lists scroll to their top on this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isCurrent) navigation.navigate(name);
          };
          return (
            <Tap
              key={route.key}
              role="tab"
              label={t(`shell.tabs.${name}`)}
              aria-selected={isCurrent}
              onPress={open}
              className="flex-1 items-center gap-0.5 py-2"
            >
              <View
                className={`h-7 w-13 items-center justify-center rounded-full ${isCurrent ? 'bg-emberWash' : ''}`}
              >
                <Icon name={TAB_ICONS[name]} size={21} tone={tone} />
              </View>
              <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`shell.tabs.${name}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
