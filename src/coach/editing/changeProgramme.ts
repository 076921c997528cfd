import { unique } from '../lists';
import { newPlan } from '../planning/newPlan';
import { DAY_IN_NAME, dayName } from '../planning/programme';
import type { ProgrammeChange } from '../reading/programmeIntent';
import type { Answer, Turn } from '../turn';
import { paragraphs } from '../words';
import { change } from './change';
import { asProgramme, keptCard, UNCHANGED } from './programmeDays';

/** Makes each day's change, in the order that the days now have. */
export async function changeProgramme(
  { days, added, remark }: ProgrammeChange,
  turn: Turn,
  id: string,
): Promise<Answer[]> {
  const [programme] = days[0].subject.plan.name.split(DAY_IN_NAME);
  const answers: Answer[] = [];
  const idle: string[] = [];
  for (const [index, { subject, wanted }] of days.entries()) {
    const { text, card } = wanted
      ? await change(
          wanted,
          { ...turn, sentence: wanted.sentence },
          answers.flatMap(answer => answer.card?.items ?? []),
        )
      : { text: UNCHANGED };
    const isNew = card && wanted?.kind === 'replan';
    if (!isNew && !card?.facts.changes.length) idle.push(text);
    const name = isNew ? dayName(programme, index, card.brief) : (card?.name ?? subject.plan.name);
    answers.push({ text, card: { ...(card ?? keptCard(subject)), name, undoesTo: subject.reference } });
  }
  if (added) {
    const { text, card } = await newPlan(added, turn);
    if (!card) return [{ text }];
    answers.push({ text, card: { ...card, name: dayName(programme, days.length, card.brief) } });
  } else if (remark) answers[0].text = remark;
  else if (idle.length === days.length)
    return [{ text: paragraphs(...unique(idle).filter(text => text !== UNCHANGED)) }];
  return asProgramme(answers, id);
}
