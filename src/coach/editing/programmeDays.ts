import { latestProgramme } from '../memory';
import { understoodChips } from '../planning/describe';
import { DAY_IN_NAME } from '../planning/programme';
import type { Answer, Card, Situation } from '../turn';
import { listed, paragraph } from '../words';
import { cardSubject, type Subject } from './subject';

export const UNCHANGED = 'This day is unchanged.';

export function keptCard({ plan, brief, basePlanId, reference }: Subject): Card {
  const facts = { removed: 0, trimmed: 0, understood: understoodChips(brief), changes: [], basePlanId };
  return { name: plan.name, items: plan.items, brief, facts, undoesTo: reference };
}

/** All the days of the version that this day belonged to. */
export function daysBefore(day: Subject, { chat }: Situation): Subject[] {
  const days = latestProgramme(chat, day.reference.messageId).map(cardSubject);
  return days.some(({ plan }) => plan === day.plan) ? days : [day];
}

/** Every day again, changed or not, so that what is saved together is the programme as it now stands. */
export function asProgramme(days: readonly Answer[], programmeId: string): Answer[] {
  const changed = days.flatMap(({ text }, index) => (text === UNCHANGED ? [] : `day ${index + 1}`));
  return days.map(({ text, card }, index) => {
    // The screen opens on the first day, which may not be the one that changed.
    const pointsOn = index === 0 && text === UNCHANGED && changed.length > 0;
    return {
      text: paragraph(text, pointsOn && `See ${listed(changed)} below.`),
      card: card && {
        ...card,
        name: card.name.replace(DAY_IN_NAME, `, Day ${index + 1}: `),
        facts: { ...card.facts, programmeId: days.length > 1 ? programmeId : undefined },
      },
    };
  });
}
