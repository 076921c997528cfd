import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TapProps = PressableProps & {
  /** What a screen reader says. */
  label: string;
  /** For rows and other wide targets, which dim when pressed where a button shrinks. */
  flat?: boolean;
};

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
export function Tap({
  label,
  flat,
  role = 'button',
  disabled,
  className = '',
  ...rest
}: TapProps): ReactElement {
  const pressed = flat ? 'active:opacity-60' : 'active:scale-[0.96] active:opacity-80';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-disabled={disabled ?? undefined}
      disabled={disabled}
      className={`min-h-11 min-w-11 ${disabled ? 'opacity-50' : pressed} ${className}`}
      {...rest}
    />
  );
}
