import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

export const useOpenOverlays = create(() => 0);

/** While a sheet or dialog is open, Android's back button closes it and screen readers skip the page behind. */
export function useOverlay(isOpen: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    useOpenOverlays.setState(count => count + 1);
    const closeOnBack = (): boolean => {
      close();
      return true;
    };
    const backButton =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', closeOnBack) : undefined;
    return () => {
      useOpenOverlays.setState(count => count - 1);
      backButton?.remove();
    };
  }, [isOpen]);
}
