import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { textRoom } from './textRoom';

type ToastOptions = { detail?: string; isError?: boolean; action?: { label: string; onPress: () => void } };

const ABOVE_TABS = 88;

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsReading = options.isError || options.action;
  Toast.show({ type: 'slab', text1: message, props: options, visibilityTime: needsReading ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility([message, options.detail].filter(Boolean).join('. '));
}

function ToastSlab({ message, detail, isError, action }: ToastOptions & { message?: string }): ReactElement {
  return (
    <View className="w-full max-w-120 px-5">
      <View
        role="status"
        className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 rounded-card bg-slab py-2 pr-2 pl-4 shadow-float"
      >
        <Icon name={isError ? 'alert' : 'check'} tone="onSlabEmber" />
        <View className="py-1 pr-2" style={textRoom(100)}>
          <Text variant="label" tone="onSlab">
            {message}
          </Text>
          {detail ? (
            <Text variant="caption" tone="onSlabSoft">
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Button
            small
            kind="onSlab"
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

// A hidden toast only moves off screen, where a screen reader would still find it.
const CONFIG: ToastConfig = {
  slab: ({ text1, props, isVisible }) =>
    isVisible ? <ToastSlab message={text1} {...(props as ToastOptions)} /> : null,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={CONFIG} type="slab" position="bottom" bottomOffset={bottom + ABOVE_TABS} />;
}
