import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed on each whole second counted from `phase`, so that a clock neither skips nor repeats one. */
export function useNow(phase: string): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = (): void => {
      clearTimeout(timer);
      const intoSecond = (((Date.now() - Date.parse(phase)) % 1000) + 1000) % 1000;
      timer = setTimeout(renew, 1000 - intoSecond);
    };
    const renew = (): void => {
      setNow(Date.now());
      schedule();
    };
    schedule();
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [phase]);
  return now;
}
