import { latestProgramme, recentCards } from '../memory';
import type { Answer, Turn } from '../turn';
import { cardOf, draftOf } from './adjust';
import { changesBetween } from './changes';
import { enforceLimits } from './exerciseEdits';
import { asProgramme, daysBefore, UNCHANGED } from './programmeDays';
import { cardSubject, earlierVersions, limitsFor, type Subject } from './subject';

const ALL_THE_WAY = /\b(original\w*|everything|all|beginning|start|first (version|one|plan))\b/;

function restored(earlier: Subject, current: Subject | undefined, { situation, memory }: Turn): Answer {
  // Undoing a change does not lift a limit.
  const draft = enforceLimits(draftOf(earlier, limitsFor(earlier, memory.today), situation));
  if (draft.rows.length === 0)
    return { text: 'Nothing in the earlier version fits your equipment and limits now.' };
  const card = cardOf(draft, earlier, situation);
  const changes = current ? changesBetween(current.plan.items, card.items) : [];
  const isAsItWas = current?.plan.name === card.name && changes.length === 0;
  const text =
    card.facts.changes.length > 0
      ? 'I went back as far as your limits allow. Tell me if one no longer holds.'
      : isAsItWas
        ? UNCHANGED
        : `I put ${earlier.plan.name} back as it was.`;
  return { text, card: { ...card, undoesTo: earlier.undoesTo, facts: { ...card.facts, changes } } };
}

/** Brings back the plan, or the programme, that the latest reply changed. Asking again goes back one more. */
export function undo(turn: Turn, newId: () => string): Answer[] {
  const { situation, sentence } = turn;
  const days = latestProgramme(situation.chat);
  const current = (days.length > 0 ? days : recentCards(situation.chat).slice(0, 1)).map(cardSubject);
  const earlier = current.map(subject =>
    earlierVersions(subject, situation).at(
      ALL_THE_WAY.test(sentence.text)
        ? -1
        : Number(/\b(both|2 (changes|edits|steps)|last 2)\b/.test(sentence.text)),
    ),
  );
  const known = earlier.find(Boolean);
  if (!known) return [{ text: 'There is no earlier version of this plan to go back to.' }];
  if (days.length === 0 && daysBefore(known, situation).length === 1)
    return [restored(known, current[0], turn)];
  const laterOf = (day: Subject): Subject | undefined => {
    const later = current.filter((_, index) => earlier[index]?.plan === day.plan);
    return later.length === 1 ? later[0] : undefined;
  };
  return asProgramme(
    daysBefore(known, situation).map(day => restored(day, laterOf(day), turn)),
    newId(),
  );
}
