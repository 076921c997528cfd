import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { t } from '@/wording';

const TIME_FORMAT: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

/** "40 s", "48 min", "1 h 5 min". */
export function durationText(seconds: number): string {
  if (seconds < 60) return t('common.seconds', { count: seconds });
  const minutes = Math.round(seconds / 60);
  const parts = [
    minutes >= 60 && t('log.hours', { count: Math.floor(minutes / 60) }),
    minutes % 60 > 0 && t('common.minutes', { count: minutes % 60 }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** "1:30", "1:02:05". */
export function clockText(seconds: number): string {
  const padded = (part: number): string => String(Math.floor(part) % 60).padStart(2, '0');
  return seconds < 3600
    ? `${Math.floor(seconds / 60)}:${padded(seconds)}`
    : `${Math.floor(seconds / 3600)}:${padded(seconds / 60)}:${padded(seconds)}`;
}

/** The local day: "Tue, Jan 5", or "Jan 5, 2024" in another year. */
export function dayText(moment: string): string {
  const date = new Date(moment);
  return isThisYear(date) ? format(date, 'EEE, MMM d') : dateText(moment);
}

/** The same without the weekday, for a span of dates. */
export function dateText(moment: string): string {
  const date = new Date(moment);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** The local time, on the device's own 12- or 24-hour clock. */
export function timeText(moment: string): string {
  return new Date(moment).toLocaleTimeString(undefined, TIME_FORMAT);
}
