import type { Answer } from '../turn';
import { listed, paragraph } from '../words';
import type { Subject } from './subject';
import { understoodChips } from '../planning/describe';

const DAY_TITLE = /^.*, Day \d: /;

function unchanged({ plan, brief, basePlanId, reference }: Subject): Answer {
  const facts = { removed: 0, trimmed: 0, understood: understoodChips(brief), changes: [], basePlanId };
  return {
    text: 'Unchanged.',
    card: { name: plan.name, items: plan.items, brief, facts, undoesTo: reference },
  };
}

/** Every day again, changed or not, so that what is saved together is the programme as it now stands. */
export function reissued(
  days: readonly { subject: Subject; answer?: Answer }[],
  programmeId: string,
): Answer[] {
  const answered = days.flatMap(({ answer }, index) => (answer ? [`day ${index + 1}`] : []));
  return days.map(({ subject, answer }, index) => {
    const kept = unchanged(subject);
    const { card = kept.card!, text } = answer ?? kept;
    // A day that was planned afresh has a new name, and keeps its place in the programme.
    const isReplanned = card.facts.changes.length === 0 && !DAY_TITLE.test(card.name);
    const title = isReplanned ? (DAY_TITLE.exec(subject.plan.name)?.[0] ?? '') : '';
    const isLastInView = index === days.length - 1 && !answer;
    return {
      text: paragraph(text, isLastInView && `See ${listed(answered)} above.`),
      card: { ...card, name: title + card.name, facts: { ...card.facts, programmeId } },
    };
  });
}
