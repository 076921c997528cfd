import { latestProgramme } from '../memory';
import { weekdaysIn } from '../reading/readProgramme';
import type { Turn } from '../turn';
import { bullets, capitalized } from '../words';
import { WEEKDAYS } from './period';

/** The programme on screen, laid over the days that the trainee names. */
export function weekdayAnswer({ sentence, situation }: Turn): string | undefined {
  const days = latestProgramme(situation.chat);
  const named = weekdaysIn(sentence).flatMap(short => WEEKDAYS.find(day => day.startsWith(short)) ?? []);
  if (
    days.length === 0 ||
    named.length !== days.length ||
    sentence.marks.length > 0 ||
    /\b(cant|not|except|off)\b(?! only)/.test(sentence.text)
  )
    return undefined;
  return `That works, since the cards are tied to no day:\n${bullets(days.map(({ planDraft }, index) => `${capitalized(named[index])}: ${planDraft.name}`))}`;
}
