import { applyingTo, familyOf, findExercise, stepsOf } from '@/catalog/catalog';
import type { Exercise, Fault, Tip } from '@/catalog/exercise';
import { OPEN_BRIEF } from '../brief';
import { marksOf, type Sentence } from '../language/sentence';
import { unique } from '../lists';
import { askOne } from '../model/askOne';
import { standInsFor, stepsFrom } from '../planning/wanted';
import { readLimits } from '../reading/readLimits';
import { type Answer, chooserFor, type Turn } from '../turn';
import { bullets, listed, MUSCLE_NAMES, paragraph, paragraphs } from '../words';
import { searchOver } from './retrieval';

const MOST_LINKS = 3;
const PAIN = /\b(hurts?|hurting|pains?|painful|aches?|aching|achy|pinch\w*|sore|twinge|bothers?|kills?|killing|discomfort|tweak\w*)\b/;
const PAIN_ADVICE = 'Go lighter or shorten the range, and stop if the pain is sharp. If it lasts more than a week or two, see a doctor or physiotherapist.';
const CANNOT_SEE = /\b(check|look at|watch|see|rate|review|critique|judge) (my|this|me)\b.*\b(form|video|technique|clip|photo|squat|deadlift|lift)|\bform check\b|\b(does|is) my \w*( ?form| technique) (look|ok|good|right)|\bam i doing (it|this|them) right\b/;

const TIP_ASKS: Record<Tip['topic'], RegExp> = {
  grip: /\b(grip|hands? (placement|position|go|be)|(put|place) my hands|overhand|underhand|thumbs?|palms|hold (the|a|it)|how (wide|far apart)(?!.*\b(feet|stance|stand)\b))/,
  stance: /\b(stance|(feet|foot|toes) (placement|position|go|be|point|pointed|width)|(put|place) my feet|how (wide|far)\b.*\b(feet|foot|stand|step)|toes (out|forward)|past (my |the )?toes|over (my |the )?toes)\b/,
  range: /\b(how (deep|low|high|far)|depth|range of motion|touch\w*|all the way|parallel|lock ?out|lock my|full range|to the (floor|chest|ground))\b/,
  path: /\b(path|travel|straight line|elbows (be|go|point)|pull (it |the bar )?to|tuck\w*|elbow angle)\b/,
  tempo: /\b(tempo|how (fast|slow|quickly)|speed|pause|how long)\b/,
  setup: /\b(set ?up|start(ing)? position|(bar|bench) (position|placement|sit|rest|go|height|angle)|where (should|does|do) (i put )?the (bar|band|bench)|(?<!elbow )angle|how steep|unrack|anchor|arch|high bar|low bar)\b/,
  safety: /\b(safe|safely|dangerous|bad for|risky|spotter|bail|alone|fail a)\b/,
};

const TIP_LEADS: Record<Tip['topic'], string> = { grip: 'Hands and grip', stance: 'Feet and stance', range: 'Depth and range', path: 'Path', tempo: 'Tempo', setup: 'Set-up', safety: 'Safety' };

const nameList = (exercises: readonly Exercise[]): string => listed(exercises.map(exercise => exercise.name), 'or');
const muscleList = (muscles: Exercise['primaryMuscles']): string => listed(muscles.map(muscle => MUSCLE_NAMES[muscle]));
const linking = (text: string, ...exercises: Exercise[]): Answer => ({ text, exerciseIds: unique(exercises.map(exercise => exercise.id)) });
const faultText = ({ sign, fix }: Fault): string => `${sign.replace(/\.$/, '')}? ${fix}`;
const faultsOf = (exercise: Exercise): Fault[] => applyingTo(exercise, familyOf(exercise).faults);
const cuesOf = (exercise: Exercise): string => bullets(familyOf(exercise).cues);

export function howTo(exercise: Exercise): Answer {
  const steps = stepsOf(exercise).map((step, index) => `${index + 1}. ${step}`).join('\n');
  return linking(paragraphs(`${exercise.name}:\n${steps}`, `Keep in mind:\n${cuesOf(exercise)}`), exercise);
}

function comparison(first: Exercise, second: Exercise): Answer {
  const isOneFamily = first.familyId === second.familyId;
  const about = (exercise: Exercise): string => `${exercise.name}: ${isOneFamily ? stepsOf(exercise)[0] : familyOf(exercise).summary} It mainly works your ${muscleList(exercise.primaryMuscles)}.`;
  const loads = first.implement !== second.implement && [first, second].some(({ implement }) => implement === 'barbell') && 'A barbell lets you load more, while the other is easier to learn and to set up.';
  const [easier] = [first, second].filter(exercise => exercise.level < Math.max(first.level, second.level));
  return linking(paragraphs(about(first), about(second), isOneFamily && loads ? loads : easier && `If you are new to both, start with ${easier.name}.`), first, second);
}

function otherVersions(exercise: Exercise, way: 'easier' | 'harder' | 'instead', { sentence, memory, situation }: Turn): Answer {
  const limits = readLimits(sentence, memory.today, 'workout');
  const chooser = { ...chooserFor({ ...OPEN_BRIEF, limits: { ...limits, avoided: memory.today.avoided } }, situation), seen: new Set<string>() };
  const isOtherMove = (other: Exercise): boolean => other.familyId !== exercise.familyId || other.implement !== exercise.implement;
  const standIns = standInsFor(exercise, [], chooser).filter(isOtherMove);
  const listedFirst = exercise.substitutes.flatMap(id => standIns.find(other => other.id === id) ?? []);
  const found = unique(way === 'instead' ? [...listedFirst.slice(0, 2), ...standIns] : stepsFrom(exercise, way, chooser));
  // The library's own links still teach something when the trainee's equipment allows none.
  const shown = (found.length > 0 ? found : exercise[way === 'instead' ? 'substitutes' : way].flatMap(id => findExercise(id) ?? [])).slice(0, MOST_LINKS);
  const caveat = found.length === 0 && shown.length > 0 && 'These go beyond your current equipment or limits.';
  if (way === 'instead' && shown.length > 0) {
    return linking(paragraph(`Instead of ${exercise.name}, try ${nameList(shown)}. ${shown.length > 1 ? 'They' : 'It'} also work${shown.length > 1 ? '' : 's'} your ${muscleList(exercise.primaryMuscles.slice(0, 1))}.`, caveat), ...shown);
  }
  if (way === 'harder') {
    const lead = shown.length > 0 ? `To make ${exercise.name} harder, move on to ${nameList(shown)}.` : `${exercise.name} has no harder version in my library.`;
    return linking(paragraph(lead, caveat, 'You can also add reps or load, or lower more slowly.'), ...shown, exercise);
  }
  const lead = shown.length > 0 ? `For an easier ${exercise.name}, start with ${nameList(shown)}.` : `To make ${exercise.name} easier, shorten the range, use less load or hold on to a support.`;
  const ladder = faultsOf(exercise).find(fault => /\b(cannot|can.t) (do|hold|get|pull)\b/i.test(fault.sign))?.fix;
  return linking(paragraph(lead, caveat, ladder ?? 'Move up once you can do 3 sets with good form and a little to spare.'), ...shown, exercise);
}

/** The question without the exercise's own name, which every fault would match. */
function symptomIn(sentence: Sentence): string {
  const names = marksOf(sentence, 'exercise');
  return sentence.words.filter((_, index) => !names.some(mark => mark.start <= index && index < mark.end)).join(' ');
}

const CLEAR_LEAD = 1.5;

/** Words decide when they clearly can. Otherwise the model picks among the faults that the catalog lists. */
async function faultsAsked(exercise: Exercise, describesTrouble: boolean, turn: Turn): Promise<Fault[]> {
  const faults = faultsOf(exercise);
  const hits = searchOver(faults, fault => [fault.sign, ...fault.words])(symptomIn(turn.sentence));
  if (hits.length === 0 && !describesTrouble) return [];
  if (hits.length === 1 || (hits.length > 1 && hits[0].score >= CLEAR_LEAD * hits[1].score)) return [hits[0].entry];
  const options = hits.length > 0 ? hits.slice(0, 3).map(hit => hit.entry) : faults;
  const sign = await askOne(turn.model, turn.message, 'Which problem is this?', options.map(fault => fault.sign));
  return unique([options.find(fault => fault.sign === sign) ?? options[0], ...options]).slice(0, 2);
}

type Asked = { asks: RegExp; answer: (exercise: Exercise, turn: Turn) => Answer | undefined };

const FACTS: readonly Asked[] = [
  { asks: /\b(instead|alternatives?|substitut\w+|replace\w*|swap|in place of|similar to|sub for|other than|what else)\b/, answer: (exercise, turn) => otherVersions(exercise, 'instead', turn) },
  { asks: /\b(easier|regress\w*|too (hard|difficult|weak)|(cant|unable to|couldnt) (even |quite |yet )?(do|manage|get|hold|complete)(?! (my|the|deep|low|down|depth|enough|it in)\b)|not strong enough|work (my way )?up to|build up to|(get|do) my first|get better at|beginner|wall or knees|modif\w+|scale)\b/, answer: (exercise, turn) => otherVersions(exercise, 'easier', turn) },
  { asks: /\b(harder|too easy|progress\w*|more (difficult|challenging|advanced)|next step|level up|gotten easy|got easy)\b/, answer: (exercise, turn) => otherVersions(exercise, 'harder', turn) },
  {
    asks: /\bknees?\b.*\b(past|over|beyond|in front of) (my |the |your )?toes\b/,
    answer: exercise => linking(`It is fine for your knees to pass your toes in ${exercise.name}, as long as your heel stays down, each knee points the same way as its toes, and it does not hurt.`, exercise),
  },
  { asks: /\b(breath\w*|inhale|exhale)\b/, answer: exercise => linking(`${exercise.name}: ${familyOf(exercise).breathing}`, exercise) },
  {
    asks: /\b((what|which) (\w+ )?(muscles?|body parts?|parts?)|muscles? (worked|used|does|do)|(what|whats) (do|does|are|is)? ?.*\b(work|works|working|target|targets|hit|train|good for|for)( \?)?$|(where|what) (should|do|am) i (supposed to |meant to |be )?feel\w*|(supposed|meant) to feel|benefits?|point of|^(do|does|is|are) .*\b(work|target|hit|train|build|good for)\b)/,
    answer: exercise => linking(paragraph(`${exercise.name} mainly works your ${muscleList(exercise.primaryMuscles)}${exercise.secondaryMuscles.length > 0 ? `, with help from your ${muscleList(exercise.secondaryMuscles)}` : ''}.`, `Where to feel it: ${familyOf(exercise).feel}`), exercise),
  },
  { asks: /\b(mistakes?|errors?|faults?|watch (out )?for|avoid|pitfalls?|get wrong)\b/, answer: exercise => linking(`Common faults in ${exercise.name}:\n${bullets(faultsOf(exercise).slice(0, 3).map(faultText))}`, exercise) },
];

function tipAnswer(exercise: Exercise, { text }: Sentence): Answer | undefined {
  const topics = (Object.keys(TIP_ASKS) as Tip['topic'][]).filter(topic => TIP_ASKS[topic].test(text));
  const tips = applyingTo(exercise, familyOf(exercise).tips).filter(tip => topics.includes(tip.topic));
  if (tips.length > 0) return linking(`${exercise.name}. ${paragraph(...tips.map(tip => `${TIP_LEADS[tip.topic]}: ${tip.text}`))}`, exercise);
  return topics.length > 0 ? howTo(exercise) : undefined;
}

const ASKS_HOW = /\b(how (do|does|to|should|would|can) (i |you |one |we )?(properly |correctly |actually )?(do|perform|EXERCISE)|teach|explain|walk me|talk me|run me|basics|never done|show me|demo\w*|steps|whats an?|what are|tell me about|proper|correct|form|technique|cues?|tips?|pointers|advice|guide)\b/;
const WANTS_THE_STEPS = /\b(step by step|the steps|from (the )?(start|scratch)|(supposed|meant) to (look|be done)|(should|does) \w+( \w+)* look like|never (done|tried)|(what|whats) (on earth|the \w+) (is|are))\b/;
const DESCRIBES_TROUBLE = /\b(keeps?|always|wrong|cant|feel\w*|problem|trouble|issue|fix|stop|why|when i|whenever|during|struggl\w+|los(e|ing)|only|tends?)\b|\bmy (?!form|technique|first)/;
const ASKS_A_DETAIL = /^(how|where|what|whats|which|should|do|does|is|are|can)\b|\?$/;

async function answerAbout([exercise, other]: readonly Exercise[], turn: Turn): Promise<Answer> {
  const { sentence } = turn;
  const { text } = sentence;
  if (CANNOT_SEE.test(text)) return linking(`I can’t see you, so I can’t check your form. Film a set from the side and compare it with this ${exercise.name} demo:\n${cuesOf(exercise)}`, exercise);
  if (other && /\b(vs|or|differen\w+|compare\w*|better|same as)\b/.test(text)) return comparison(exercise, other);

  const hurts = PAIN.test(text);
  if (!hurts && WANTS_THE_STEPS.test(text)) return howTo(exercise);
  const fact = FACTS.find(({ asks }, index) => asks.test(text) && (index === 0 || !hurts))?.answer(exercise, turn);
  if (fact) return hurts ? { ...fact, text: paragraph(fact.text, 'Stop any move that gives you sharp pain.') } : fact;

  const symptom = symptomIn(sentence);
  const isDetail = ASKS_A_DETAIL.test(text) && !hurts && !/\b(why|wrong|fix|stop|keeps?|prevent)\b/.test(text);
  const tip = isDetail || !DESCRIBES_TROUBLE.test(symptom) && /\b(grip|stance|depth|path|setup|set up|tempo|placement|position)\b/.test(text) ? tipAnswer(exercise, sentence) : undefined;
  if (tip) return tip;
  const isOpen = !hurts && !DESCRIBES_TROUBLE.test(symptom) && marksOf(sentence, 'body').length === 0;
  if (isOpen && (ASKS_HOW.test(text) || /^how (do|to)\b/.test(text) || symptom.replace(/[^a-z]/g, '').length < 8)) return howTo(exercise);

  const faults = await faultsAsked(exercise, !isOpen, turn);
  if (faults.length === 0) return howTo(exercise);
  const body = faults.length === 1 ? `${exercise.name}: ${faultText(faults[0])}` : `On ${exercise.name}, check these:\n${bullets(faults.map(faultText))}`;
  return linking(paragraphs(paragraph(body, faults.length === 1 && !faults[0].fix.includes(exercise.note) && `Main cue: ${exercise.note}`), /\bfeel/.test(text) && `Where to feel it: ${familyOf(exercise).feel}`, hurts && PAIN_ADVICE), exercise);
}

const BODY_PARTS = /\b(knee|elbow|wrist|hip|heel|shoulder|neck|head|chest|hand|toe|shin|thumb|arm)(?=s?\b)/g;

/** Answers from the catalog's own sentences, with the demo. A part of the body that was asked about is never passed over. */
export async function formAnswer(exercises: readonly Exercise[], turn: Turn): Promise<Answer> {
  const answer = await answerAbout(exercises, turn);
  const [exercise] = exercises;
  const { cues, tips } = familyOf(exercise);
  const mentions = (text: string, part: string): boolean => new RegExp(`\\b${part}`, 'i').test(text);
  const passedOver = unique(symptomIn(turn.sentence).match(BODY_PARTS) ?? []).filter(part => !mentions(answer.text, part));
  const known = [...cues, ...applyingTo(exercise, tips).map(tip => tip.text), ...stepsOf(exercise), ...faultsOf(exercise).map(fault => fault.fix)];
  const added = unique(passedOver.flatMap(part => known.filter(text => mentions(text, part)).slice(0, 2)));
  return added.length > 0 && answer.exerciseIds?.length === 1 ? { ...answer, text: paragraphs(answer.text, bullets(added)) } : answer;
}
