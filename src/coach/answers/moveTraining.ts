import { familyOf } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { marksOf } from '../language/sentence';
import { doseOf } from '../planning/describe';
import { isCompound, isDeadlift, isLoaded, rowFor } from '../planning/dose';
import { readAbility } from '../reading/readAbility';
import { readBrief } from '../reading/readBrief';
import { readLimits } from '../reading/readLimits';
import type { Answer, Turn } from '../turn';
import { muscleList, paragraph, paragraphs } from '../words';
import { type FormAnswers, linking } from './formFacts';
import { easierVersions } from './otherVersions';
import { TRAINING_NOTES } from './trainingNotes';

export const STALLED =
  /\b(stuck|stall\w*|plateau\w*|(hasnt|havent|isnt|not|wont|stopped) (gone|going|go|moved?|moving|budged?|improv\w+|increas\w+|progress\w*))\b/;

const isStretch = (exercise: Exercise): boolean => exercise.category === 'mobility';

function dose(exercise: Exercise, { sentence, memory }: Turn): Answer {
  if (exercise.pattern === 'steadyCardio') return linking(TRAINING_NOTES.cardioamount.text, exercise);
  const row = rowFor(exercise, {
    ...readBrief(sentence, readLimits(sentence, memory.today, 'workout')),
    style: 'training',
  });
  const unit = row.targetReps === undefined ? '' : ' reps';
  const sides = exercise.isOneSided ? ', half on each side' : '';
  const adjustment = isLoaded(exercise)
    ? 'Use a weight that leaves two or three reps to spare.'
    : 'No one number is right for everyone: end each set with a little to spare, and add to it week by week.';
  return linking(
    `For ${exercise.name}, ${doseOf(row)}${unit}${sides} is a good start, with ${row.restSec} s of rest between sets. ${isStretch(exercise) ? 'It should pull, never hurt.' : adjustment}`,
    exercise,
  );
}

function often(exercise: Exercise): Answer {
  if (isStretch(exercise))
    return linking(
      `You can do ${exercise.name} every day. Two or three days a week is the least that makes a difference.`,
      exercise,
    );
  if (exercise.isCardio)
    return linking(
      `${exercise.name} at an easy pace is fine on most days. Keep hard sessions to 2 or 3 a week, with an easy day between.`,
      exercise,
    );
  return linking(
    paragraph(
      `Do ${exercise.name} ${isDeadlift(exercise) ? '1 or 2' : '2 or 3'} times a week, and give your ${muscleList(exercise.primaryMuscles)} about 48 hours to recover after hard sets.`,
      !isLoaded(exercise) && 'Every day is fine only if most of those days are easy.',
    ),
    exercise,
  );
}

export function onOneDay(first: Exercise, second: Exercise): Answer {
  const shared = [...first.primaryMuscles, ...first.secondaryMuscles].filter(muscle =>
    second.primaryMuscles.includes(muscle),
  );
  const overlap =
    shared.length > 0
      ? `Both work your ${muscleList(shared)}, so do the one that matters most first, and go lighter on the other. On days in a row, keep one of them easy.`
      : 'They work different muscles, so do the one that matters most first. Days in a row are fine too.';
  return linking(`${first.name} and ${second.name} can share a day. ${overlap}`, first, second);
}

/** With nothing logged there is an effort to aim at, and never a number. */
export function firstLoad(exercise: Exercise): Answer {
  const start =
    exercise.implement === 'barbell' || exercise.implement === 'smith'
      ? 'Start with the empty bar and add a little weight each set'
      : exercise.implement === 'band'
        ? 'Start with your lightest band and work up'
        : 'Start light and go a little heavier each set';
  const text =
    isLoaded(exercise) || exercise.implement === 'band'
      ? `${start}, until a set of ${exercise.name} leaves two or three reps to spare with good form. That is your working load. Log it, and I will suggest the next step from there.`
      : `${exercise.name} needs no added weight. Add reps or seconds first, then move to a harder version.`;
  return linking(text, exercise);
}

export function progress(exercise: Exercise, turn: Turn): Answer {
  const cue = `Main cue: ${exercise.note}`;
  if (isStretch(exercise)) return linking(paragraph(TRAINING_NOTES.stretching.text, cue), exercise);
  if (exercise.isCardio)
    return linking(
      `To get better at ${exercise.name}, do it 3 days a week, mostly at a pace where you can talk, and add a few minutes each week.`,
      exercise,
    );
  if (isLoaded(exercise)) {
    const steps = STALLED.test(turn.sentence.text)
      ? TRAINING_NOTES.plateau.text
      : `Train it ${isDeadlift(exercise) ? 'once or twice' : 'twice'} a week, first in the workout, for 3 to 5 sets of ${isCompound(exercise) ? '4 to 8' : '8 to 12'} reps. When every set reaches the top of that range two workouts running, add the smallest step of weight.`;
    return linking(`${exercise.name}: ${steps} ${cue}`, exercise);
  }
  const easier = easierVersions(exercise, turn);
  if (marksOf(turn.sentence, 'exercise').some(mark => readAbility(mark, turn.sentence) === 0)) return easier;
  const practice = `To get better at ${exercise.name}, practise it 3 days a week, in 3 to 5 sets that stop short of your limit, and add ${exercise.isTimed ? 'a few seconds' : 'a rep'} each week.`;
  return {
    text: paragraphs(practice, easier.text),
    exerciseIds: [exercise.id, ...(easier.exerciseIds ?? []).slice(0, -1)],
  };
}

function worth(exercise: Exercise, { sentence }: Turn): Answer {
  const isAboutFat =
    /\b(fat|belly|tummy|stomach|gut|flat|slim\w*|love handles|6 pack)\b/.test(sentence.text) &&
    !exercise.isCardio;
  const isAboutWeight = marksOf(sentence, 'goal').some(({ goal }) => goal === 'fatLoss');
  const role = exercise.isCardio
    ? 'It is good cardio, and the best kind is the one that you will keep doing.'
    : `It is a good way to ${isStretch(exercise) ? 'loosen' : 'train'} your ${muscleList(exercise.primaryMuscles)}. No single exercise is a must, and none is enough alone: give an area two or three different moves.`;
  return linking(
    paragraphs(
      isAboutFat ? TRAINING_NOTES.spotfat.text : isAboutWeight && TRAINING_NOTES.fatloss.text,
      `${exercise.name}: ${role} ${familyOf(exercise).summary}`,
    ),
    exercise,
  );
}

/** How much, how often and how heavy, for one move. */
export const MOVE_TRAINING: FormAnswers = { dose, often, load: firstLoad, progress, worth };
