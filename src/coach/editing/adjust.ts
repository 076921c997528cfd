import { findExercise } from '@/catalog/catalog';
import { estimateMinutes } from '@/training/estimate';
import { liftedSentence } from '../answers/limitsAnswer';
import { type Limits, sameLimits } from '../brief';
import { marksOf, wordsOfMark } from '../language/sentence';
import { bestFirst, unique, without } from '../lists';
import { limitSentences, shortfallSentence, understoodChips } from '../planning/describe';
import { exceedsLimit, fitToMinutes, shorten } from '../planning/fit';
import { itemsOf } from '../planning/items';
import { readLimits } from '../reading/readLimits';
import { type Answer, type Card, chooserFor, type Situation, type Turn } from '../turn';
import { counted, paragraph } from '../words';
import { changesBetween } from './changes';
import { deload, setCount, setEffort, setFormat, setGoal, setMinutes, setNumbers } from './doseEdits';
import { type Draft, rowsOf } from './draft';
import type { Edit } from './edits';
import { add, addSection, enforceLimits, exchange, move, remove, swap } from './exerciseEdits';
import type { EditReading } from './readEdits';
import { itemsTakenOut, limitsFor, type Subject } from './subject';

function apply(draft: Draft, edit: Edit): Draft {
  switch (edit.kind) {
    case 'remove':
      return remove(draft, edit);
    case 'swap':
      return swap(draft, edit);
    case 'add':
      return add(draft, edit);
    case 'move':
      return move(draft, edit);
    case 'exchange':
      return exchange(draft, edit);
    case 'reverse':
      return { ...draft, rows: draft.rows.toReversed() };
    case 'numbers':
      return setNumbers(draft, edit);
    case 'time':
      return setMinutes(draft, edit);
    case 'count':
      return setCount(draft, edit);
    case 'effort':
      return setEffort(draft, edit);
    case 'deload':
      return deload(draft);
    case 'goal':
      return setGoal(draft, edit);
    case 'format':
      return setFormat(draft, edit);
    case 'section':
      return addSection(draft, edit);
  }
}

export function draftOf(subject: Subject, limits: Limits, situation: Situation): Draft {
  const brief = { ...subject.brief, limits, scheme: {}, wanted: [] };
  return {
    rows: rowsOf(subject.plan.items),
    chooser: {
      ...chooserFor(brief, situation),
      seen: new Set(),
      stale: new Set(itemsTakenOut(subject, situation).map(item => item.exerciseId)),
    },
    remarks: [],
  };
}

/** What the trainee asks to add may raise an earlier time limit. Anything else has to fit it. */
export function withinLimit(draft: Draft, mayRaiseLimit: boolean): Draft {
  const { brief } = draft.chooser;
  if (brief.minutes === undefined || !exceedsLimit(draft.rows, brief.minutes)) return draft;
  if (!mayRaiseLimit) return { ...draft, rows: shorten(draft.rows, brief.minutes * 1.05, draft.rows.length) };
  const raised = { ...brief, minutes: estimateMinutes(draft.rows) + 1 };
  return {
    ...draft,
    chooser: { ...draft.chooser, brief: raised },
    remarks: [...draft.remarks, `That goes past the ${brief.minutes} minutes that you had set.`],
  };
}

export function cardOf(draft: Draft, subject: Subject, situation: Situation, name = subject.plan.name): Card {
  const unknown = subject.plan.items.filter(item => !findExercise(item.exerciseId));
  const items = [...itemsOf(draft.rows, situation), ...unknown].map((item, order) => ({ ...item, order }));
  const changes = [
    ...(name === subject.plan.name ? [] : [`Renamed to ${name}`]),
    ...changesBetween(subject.plan.items, items),
  ];
  const { brief } = draft.chooser;
  return {
    name,
    items,
    brief,
    // A turn that changed nothing is no step to undo.
    undoesTo: changes.length > 0 ? subject.reference : (subject.undoesTo ?? subject.reference),
    facts: {
      removed: 0,
      trimmed: 0,
      understood: understoodChips(brief),
      changes,
      basePlanId: subject.basePlanId,
    },
  };
}

function newNameIn(message: string): string | undefined {
  return /\b(?:rename\b.*?\b(?:to|as)|(?:rename|call|name) (?:it|this|that)(?: one| plan| workout)?)\s+["“']?([^"”\n]+?)["”'.]?\s*$/i.exec(
    message,
  )?.[1];
}

/** Changes what the message names and nothing else, and says what really changed. */
export function adjust(subject: Subject, { edits, general }: EditReading, turn: Turn): Answer {
  const { situation, sentence } = turn;
  const today = readLimits(sentence, turn.memory.today, 'today');
  const standing = limitsFor(subject, today);
  const limits = general.reduce(
    (current, clause) => ({
      ...readLimits(clause, current, 'workout'),
      joints: standing.joints,
      conditions: standing.conditions,
    }),
    standing,
  );
  const start = draftOf(subject, limits, situation);
  const preferredGear = general.flatMap(clause =>
    marksOf(clause, 'gear', 'wanted').flatMap(mark => mark.gear),
  );
  if (preferredGear.length > 0) start.chooser.brief.preferredGear = preferredGear;

  const timeEdits: Edit[] = edits.filter(edit => edit.kind === 'time');
  // In "3x8 on bench, 3x12 on everything else" the row that is named has the last word.
  const isForAll = (edit: Edit): boolean => edit.kind === 'numbers' && !edit.target;
  const isSpecific = edits.some(edit => edit.kind === 'numbers' && edit.target);
  const named = bestFirst(without(edits, timeEdits), edit => Number(isSpecific && isForAll(edit))).reduce(
    apply,
    start,
  );
  const allowed = enforceLimits(named);
  const { minutes } = allowed.chooser.brief;
  const refitted =
    allowed !== named && minutes && allowed.rows.length > 0 && edits.length === 0
      ? { ...allowed, rows: fitToMinutes(allowed.rows, minutes, allowed.rows.length) }
      : allowed;
  if (refitted.rows.length === 0)
    return {
      text: paragraph(
        ...refitted.remarks.slice(0, 2),
        'Nothing in that plan fits now, so ask me for a new workout instead.',
      ),
    };
  const mayRaiseLimit =
    timeEdits.length === 0 &&
    edits.some(
      edit =>
        ['add', 'numbers', 'count', 'section'].includes(edit.kind) ||
        (edit.kind === 'swap' && edit.wish.mention),
    );
  const draft = withinLimit(timeEdits.reduce(apply, refitted), mayRaiseLimit);

  const card = cardOf(draft, subject, situation, newNameIn(turn.message));
  const machine = marksOf(sentence, 'gym', 'wanted').find(mark => mark.nearest);
  const remarks = unique([
    ...(machine
      ? [`My library has no ${wordsOfMark(sentence, machine)}, so I went for the nearest move.`]
      : []),
    ...draft.remarks,
  ]);
  const added = {
    ...limits,
    joints: limits.joints.filter(joint => !subject.brief.limits.joints.includes(joint)),
    conditions: limits.conditions.filter(condition => !subject.brief.limits.conditions.includes(condition)),
  };
  const { changes } = card.facts;
  const lifted = liftedSentence(turn.memory.today, today);
  if (changes.length === 0 && lifted && remarks.length === 0)
    return {
      text: `${lifted} ${subject.plan.name} stays as it is: say “a different one” to have it planned afresh.`,
      card,
    };
  if (changes.length === 0 && remarks.length > 0)
    return { text: paragraph(...remarks, 'Nothing changed.'), card };
  const lead =
    changes.length > 0
      ? `I made ${counted(changes.length, 'change')} to ${subject.plan.name}. It now takes about ${counted(Math.max(1, estimateMinutes(card.items)), 'minute')}.`
      : edits.length > 0 || !sameLimits(limits, subject.brief.limits)
        ? `${subject.plan.name} already fits that, so nothing changed.`
        : `Here is ${subject.plan.name}, unchanged. Tell me what to add, remove, swap or adjust.`;
  return {
    text: paragraph(
      lead,
      ...remarks,
      ...limitSentences(added),
      timeEdits.length > 0 && shortfallSentence(card.items, card.brief),
    ),
    card,
  };
}
