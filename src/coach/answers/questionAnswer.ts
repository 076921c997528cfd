import { OPEN_BRIEF } from '../brief';
import { marksOf, type Sentence, wordsOfMark } from '../language/sentence';
import { askOne } from '../model/askOne';
import { AREAS } from '../planning/areas';
import { draftChoices } from '../planning/blueprint';
import { readBrief } from '../reading/readBrief';
import { readLimits } from '../reading/readLimits';
import { UNSURE_OF_SYMPTOM } from '../safety/wording';
import { soundsUnwell } from '../safety/worries';
import { type Answer, chooserFor, type Turn } from '../turn';
import { bullets } from '../words';
import { formAnswer } from './formAnswer';
import { subjectOfSymptom } from './formSubject';
import { findNotes } from './findNotes';
import { A_PAIR_OF_WORDS, type Hit } from './retrieval';
import type { TrainingNote } from './trainingNotes';

const CLEAR_LEAD = 1.3;
const ABOUT_TRAINING =
  /\b(workouts?|train\w*|exercis\w+|lift\w*|muscles?|gym|reps?|sets?|fit|fitness|sore\w*|protein|calories|creatine|supplements?|deload\w*|rpe|rir|doms|overload|plateau\w*|failure|motivat\w+|overtraining|rest|results|progress|work out|working out)\b/;
const NAMES_A_MOVE =
  /\b(?:how (?:do (?:i|you)|to) (?:do|perform)|teach me|show me how to do|form (?:tips )?(?:for|on)|technique for) (?:an? |the )?((?:[a-z]+ ?){1,4})/;

function bestExercises(turn: Turn): Answer | undefined {
  const { sentence, memory, situation } = turn;
  const asks =
    /\b(best|good|top|which|what|effective) (\w+ ){0,3}(exercises?|moves?|lifts|stretch|stretches)\b|\bhow (do i|can i|to) (\w+ )?(train|work|target|grow|build|strengthen|stretch|loosen|get|improve|fix|hit)\b/.test(
      sentence.text,
    );
  const { focus, style, limits, preferredGear } = readBrief(
    sentence,
    readLimits(sentence, memory.today, 'workout'),
  );
  if (!asks || focus.length === 0 || /\b(fat|6 pack|visible)\b/.test(sentence.text)) return undefined;
  const exercises = draftChoices(
    {
      ...chooserFor({ ...OPEN_BRIEF, focus, style, limits, preferredGear, count: 3 }, situation),
      seen: new Set(),
    },
    [],
    undefined,
  ).map(({ best }) => best);
  const area = focus.map(name => AREAS[name].label.toLowerCase()).join(' and ');
  const text = `Good choices for ${area} with your equipment:\n${bullets(exercises.map(exercise => `${exercise.name}: ${exercise.note}`))}\n\nDo them about twice a week. Ask me for a workout if you want sets and reps.`;
  return exercises.length > 0 ? { text, exerciseIds: exercises.map(exercise => exercise.id) } : undefined;
}

export function isAboutTraining({ sentence }: Turn): boolean {
  return (
    ABOUT_TRAINING.test(sentence.text) ||
    sentence.marks.some(
      mark =>
        ![
          'otherNumber',
          'position',
          'purpose',
          'bare',
          'effort',
          'minutes',
          'age',
          'count',
          'activity',
          'anyGear',
        ].includes(mark.kind),
    )
  );
}

/** A move that the library lacks is admitted, never guessed at. */
function unknownMove(sentence: Sentence): Answer | undefined {
  const machine = marksOf(sentence, 'gym').find(mark => mark.machine);
  const name =
    NAMES_A_MOVE.exec(sentence.text)?.[1].trim() ??
    (machine && /\b(how|form|tips)\b/.test(sentence.text) ? wordsOfMark(sentence, machine) : undefined);
  if (!name || sentence.marks.some(mark => mark.kind === 'section' || mark.kind === 'format'))
    return undefined;
  if (/^(it|that|this|them)\b/.test(name)) return { text: 'Which exercise do you mean?' };
  return {
    text: `I don’t have “${name}” in my exercise library, so I won’t guess at how it is done. It may go by another name: try searching the Library.`,
  };
}

async function noteAnswer(hits: readonly Hit<TrainingNote>[], { model, message }: Turn): Promise<Answer> {
  const close = hits
    .filter(hit => hit.score * CLEAR_LEAD > hits[0].score)
    .slice(0, 3)
    .map(hit => hit.entry);
  const about =
    close.length > 1
      ? await askOne(
          model,
          message,
          'What is the question about?',
          close.map(note => note.about),
        )
      : undefined;
  return { text: (close.find(note => note.about === about) ?? close[0]).text };
}

/** A question that names no exercise of the library. Undefined when the coach has nothing on it. */
export async function questionAnswer(turn: Turn, isAsked: boolean): Promise<Answer | undefined> {
  const { sentence } = turn;
  if (/\b(check|look at|watch|see|rate|review) my\b.*\b(form|video|technique)\b/.test(sentence.text)) {
    return {
      text: 'I can’t see you, so I can’t check your form. Tell me the exercise and what you notice, and I’ll give you its cues and demo.',
    };
  }
  const hits = findNotes(sentence);
  if (hits.length > 0 && hits[0].shared >= A_PAIR_OF_WORDS)
    return bestExercises(turn) ?? noteAnswer(hits, turn);
  const direct = unknownMove(sentence) ?? bestExercises(turn);
  if (direct) return direct;
  const symptom = marksOf(sentence, 'body').length > 0 ? subjectOfSymptom(sentence) : undefined;
  if (symptom) return formAnswer([symptom], turn);
  if (soundsUnwell(sentence)) return { text: UNSURE_OF_SYMPTOM };
  return hits.length > 0 && (isAsked || sentence.words.length <= 4) && isAboutTraining(turn)
    ? noteAnswer(hits, turn)
    : undefined;
}
