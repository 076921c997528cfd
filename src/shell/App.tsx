import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KitProvider, PaletteProvider, useColor, useKitFonts } from '@/kit';
import { t } from '@/wording';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';

const KIT_LABELS = {
  back: t('common.back'),
  cancel: t('common.cancel'),
  close: t('common.close'),
  clearSearch: t('common.clearSearch'),
  delete: t('common.delete'),
};

const DOCUMENT_TITLE = { formatter: () => 'Chalkline' };

export function App(): ReactElement {
  return (
    <PaletteProvider>
      <ThemedApp />
    </PaletteProvider>
  );
}

function ThemedApp(): ReactElement {
  const hasFonts = useKitFonts();
  const background = useColor('page');
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {hasFonts && (
          <ErrorBoundary>
            <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
              <KitProvider labels={KIT_LABELS}>
                <Navigator />
              </KitProvider>
            </NavigationContainer>
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
