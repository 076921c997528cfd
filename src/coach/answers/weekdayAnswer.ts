import { latestProgramme } from '../memory';
import { usualWeekdays } from '../planning/programme';
import { weekdaysIn } from '../reading/readProgramme';
import type { Turn } from '../turn';
import { bullets } from '../words';

/** The programme on screen, laid over the days that the trainee names. */
export function weekdayAnswer({ sentence, situation }: Turn): string | undefined {
  const days = latestProgramme(situation.chat);
  const named = weekdaysIn(sentence);
  if (days.length > 0 && /^(which|what) days\b/.test(sentence.text))
    return `${usualWeekdays(days.length)} would suit these ${days.length} workouts, but any days that you can keep will do.`;
  if (
    days.length === 0 ||
    named.length !== days.length ||
    sentence.marks.length > 0 ||
    /\b(cant|not|except|off)\b(?! only)/.test(sentence.text)
  )
    return undefined;
  return `That works, since the cards are tied to no day:\n${bullets(days.map(({ planDraft }, index) => `${named[index]}: ${planDraft.name}`))}`;
}
