import { OPEN_BRIEF } from '../brief';
import { marksOf, type Sentence, wordsOfMark } from '../language/sentence';
import { askOne } from '../model/askOne';
import { AREAS } from '../planning/areas';
import { draftChoices } from '../planning/blueprint';
import { readBrief } from '../reading/readBrief';
import { readLimits } from '../reading/readLimits';
import { type Answer, chooserFor, type Turn } from '../turn';
import { bullets } from '../words';
import { NARROW_NOTES } from './narrowNotes';
import { inPlaceOfMachine } from './otherVersions';
import { NO_NOTE } from './smallTalk';
import { converted, estimatedMax } from './sums';
import { type Topic, TRAINING_NOTES } from './trainingNotes';
import { noteText } from './retrieval';
import { bestFirst } from '../lists';
import { FAINT, likeliest } from '../reader/gist';

const CANNOT_SEE =
  'I can’t see you, so I can’t check your form. Tell me the exercise and what you notice, and I’ll give you its cues and demo.';
const WHICH_EXERCISE = 'Which exercise do you mean? I didn’t find its name in my library.';
const NAMES_A_MOVE =
  /\b(?:how (?:do (?:i|you)|to) (?:do|perform)|teach me|show me how to do|form (?:tips )?(?:for|on)|technique for) (?:an? |the )?((?:[a-z]+ ?){1,4})/;

function bestExercises(turn: Turn): Answer | undefined {
  const { sentence, memory, situation } = turn;
  const { focus, style, limits, preferredGear } = readBrief(
    sentence,
    readLimits(sentence, memory.today, 'workout'),
  );
  if (focus.length === 0) return undefined;
  const exercises = draftChoices(
    {
      ...chooserFor({ ...OPEN_BRIEF, focus, style, limits, preferredGear, count: 3 }, situation),
      seen: new Set(),
    },
    [],
    undefined,
  ).map(({ best }) => best);
  const area = focus.map(name => AREAS[name].label.toLowerCase()).join(' and ');
  const text = `Good choices for ${area} with your equipment:\n${bullets(exercises.map(exercise => `${exercise.name}: ${exercise.note}`))}\n\nDo them about twice a week. ${/\b(6 pack|get abs|see (my )?abs)\b/.test(sentence.text) ? 'Abs show only when overall body fat is low enough, which comes from a modest calorie deficit. ' : ''}Ask me for a workout if you want sets and reps.`;
  return exercises.length > 0 ? { text, exerciseIds: exercises.map(exercise => exercise.id) } : undefined;
}

/** A move that the library lacks is admitted, never guessed at. */
function unknownMove(sentence: Sentence): Answer | undefined {
  const machine = marksOf(sentence, 'gym').find(mark => mark.machine);
  const name =
    NAMES_A_MOVE.exec(sentence.text)?.[1].trim() ??
    (machine && /\b(how|form|tips)\b/.test(sentence.text) ? wordsOfMark(sentence, machine) : undefined);
  if (!name || sentence.marks.some(mark => mark.kind === 'section' || mark.kind === 'format'))
    return undefined;
  if (/^(it|that|this|them)\b/.test(name)) return undefined;
  return {
    text: `I don’t have “${name}” in my exercise library, so I won’t guess at how it is done. It may go by another name: try searching the Library.`,
  };
}

/** Below this the reader is guessing, and no answer is better than one to another question. */
const LEAST_ODDS = 0.2;
const CLEAR_LEAD = 2;

async function noteAnswer({ gist, model, message, sentence, situation }: Turn): Promise<Answer> {
  const odds = gist.details('ask');
  const [first, ...others] = bestFirst(Object.keys(TRAINING_NOTES) as Topic[], topic => odds[topic]);
  if (odds[first] < Math.max(LEAST_ODDS, odds.other)) return { text: NO_NOTE };
  const sum =
    first === 'max'
      ? estimatedMax(sentence.text, situation.settings.unit)
      : first === 'units' && converted(sentence.text);
  const narrow = sum || NARROW_NOTES[first]?.find(([words]) => words.test(sentence.text))?.[1];
  if (narrow) return { text: narrow };
  const close = [first, ...others.filter(topic => CLEAR_LEAD * odds[topic] > odds[first])].map(
    topic => TRAINING_NOTES[topic],
  );
  const about =
    close.length > 1
      ? await askOne(
          model,
          message,
          'What is the question about?',
          close.map(note => note.about),
        )
      : undefined;
  return { text: noteText(close.find(note => note.about === about) ?? close[0], sentence.text) };
}

/** A question that is not about one exercise of the library. */
export async function questionAnswer(turn: Turn): Promise<Answer> {
  const { sentence, gist } = turn;
  const standIns = gist.acts.form > FAINT && inPlaceOfMachine(turn);
  if (standIns) return standIns;
  if (gist.acts.form > gist.acts.ask) {
    if (likeliest(gist.details('form')) === 'check') return { text: CANNOT_SEE };
    const unknown = unknownMove(sentence);
    if (unknown) return unknown;
  }
  const topics = gist.details('ask');
  const wantsToGrow =
    likeliest(topics) === 'muscle' && /^how (do i|can i|to) (get|build|grow)\b/.test(sentence.text);
  const best =
    wantsToGrow || ['bestfor', 'other'].includes(likeliest(topics)) || topics.bestfor > LEAST_ODDS
      ? bestExercises(turn)
      : undefined;
  if (best) return best;
  return gist.acts.form > gist.acts.ask && topics[likeliest(topics)] < 0.6
    ? { text: WHICH_EXERCISE }
    : noteAnswer(turn);
}
