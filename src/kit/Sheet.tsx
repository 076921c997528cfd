import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useKitLabels } from './labels';
import { useOverlay } from './overlays';
import { Text } from './Text';
import { textRoom } from './textRoom';
import { useColor } from './palette';

type SheetProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  caption?: string;
  children: ReactNode;
};

/** For choices, never for typing. It is as tall as its content, and scrolls when that overflows. */
export function Sheet({ open, onClose, title, caption, children }: SheetProps): ReactElement {
  const labels = useKitLabels();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  useOverlay(open, onClose);

  // The owner forgets what the sheet was about as it closes it, so the last content is kept for the way down.
  const [shown, setShown] = useState({ title, caption, children });
  if (open && (shown.children !== children || shown.title !== title)) setShown({ title, caption, children });

  useEffect(() => {
    // Dismissing a sheet that is not up leaves the library unable to present it again.
    if (open) sheet.current?.present();
    else if (isPresented.current) sheet.current?.dismiss();
    isPresented.current = open;
  }, [open]);

  const afterDismissal = (): void => {
    const wasSwipedAway = isPresented.current;
    isPresented.current = false;
    if (wasSwipedAway) onClose();
  };

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={afterDismissal}
      topInset={insets.top + 24}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={shown.title}
          onAccessibilityEscape={onClose}
          className="w-full max-w-180 gap-4 self-center px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="flex-row flex-wrap-reverse items-center justify-end gap-x-3">
            <View style={textRoom(130)}>
              <Text variant="title" role="heading" aria-level={1}>
                {shown.title}
              </Text>
              {shown.caption ? <Text variant="caption">{shown.caption}</Text> : null}
            </View>
            <IconButton icon="close" kind="sunken" label={labels.close} onPress={onClose} />
          </View>
          {shown.children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const backgroundColor = useColor('scrim');
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'box-none' }}>
      <BottomSheetBackdrop
        {...props}
        style={[props.style, { backgroundColor }]}
        opacity={1}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  );
}

// The library's own background and handle call themselves sliders, and ignore the theme.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-[34px] bg-panel" style={[style, { pointerEvents: 'none' }]} />;
}

function Handle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-edge" />;
}
