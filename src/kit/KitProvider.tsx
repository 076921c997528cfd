import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BusyCover, useBusyLabel } from './busy';
import { DialogHost, useOpenQuestion } from './dialog';
import { KitLabelsContext, type KitLabels } from './labels';
import { useOpenOverlays } from './overlays';
import { ToastHost } from './toast';

/** Stacks the page, sheets, dialog, busy cover and toast, and hides from screen readers whatever is covered. */
export function KitProvider({ labels, children }: { labels: KitLabels; children: ReactNode }): ReactElement {
  const isPageCovered = useOpenOverlays(count => count > 0);
  const isAsking = useOpenQuestion(({ question }) => question !== undefined);
  const { label: busyLabel } = useBusyLabel();
  return (
    <KitLabelsContext value={labels}>
      <View collapsable={false} aria-hidden={isAsking || busyLabel !== undefined} className="flex-1">
        <BottomSheetModalProvider>
          <View collapsable={false} role="main" aria-hidden={isPageCovered} className="flex-1 bg-page">
            {children}
          </View>
        </BottomSheetModalProvider>
      </View>
      <DialogHost />
      {busyLabel !== undefined && <BusyCover label={busyLabel} />}
      <ToastHost />
    </KitLabelsContext>
  );
}
