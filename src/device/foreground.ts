import { AppState } from 'react-native';

// iOS is also "inactive" for a moment under a call or Control Centre, which counts as the foreground here.

export function onBackground(listener: () => void): void {
  AppState.addEventListener('change', state => {
    if (state === 'background') listener();
  });
}

export async function untilForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return;
  await new Promise<void>(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}
