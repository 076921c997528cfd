import type { Exercise } from '@/catalog/exercise';
import { estimateMinutes, estimateSeconds } from '@/training/estimate';
import type { Brief } from '../brief';
import { marksOf } from '../language/sentence';
import { choosePlan } from '../model/choosePlan';
import { type Answer, chooserFor, type Turn } from '../turn';
import { counted, listed, paragraph, paragraphs, EQUIPMENT_NAMES } from '../words';
import { AREAS, belongsTo } from './areas';
import { draftChoices, fewestRows, MOST_ROWS } from './blueprint';
import {
  formatSentence,
  grantSentence,
  guidance,
  limitSentences,
  planName,
  shortfallSentence,
  understoodChips,
} from './describe';
import { exercisesOf, isCompound, type Row, rowFor, withScheme } from './dose';
import { obstacleTo } from './eligibility';
import { fitToMinutes } from './fit';
import { itemsOf } from './items';
import { matchName } from './matchName';
import { type ModelPlan, namesSoFar, readModelPlan } from './modelPlan';
import { grantWanted } from './namedRows';
import { inTrainingOrder } from './order';
import type { Chooser } from './ranking';
import { sectionMinutes, sectionRows } from './sections';
import { settleFocus } from './settle';

const TOP_UP_BELOW = 0.85;

function withSections(working: readonly Row[], chooser: Chooser): Row[] {
  const exercises = exercisesOf(working);
  const [warmUp, coolDown] = (['warmUp', 'coolDown'] as const).map(section =>
    sectionRows(section, sectionMinutes(chooser.brief, section), exercises, chooser),
  );
  return [...warmUp, ...working, ...coolDown];
}

/** The big lifts that were asked for lead, in the trainee's order; a warm-up starts by raising the pulse. */
function ordered(places: readonly Exercise[][], named: readonly Row[], brief: Brief): Exercise[][] {
  const leads = ([best]: Exercise[]): boolean =>
    brief.style === 'warmUp' ? best.isCardio : isCompound(best) && named.some(row => row.exercise === best);
  return [
    ...places.filter(leads),
    ...inTrainingOrder(
      places.filter(place => !leads(place)),
      ([best]) => best,
    ),
  ];
}

function workingSeconds(brief: Brief): number | undefined {
  return (
    brief.minutes &&
    60 * (brief.minutes - sectionMinutes(brief, 'warmUp') - sectionMinutes(brief, 'coolDown'))
  );
}

/** The checked picks with their numbers, topped up if some were dropped, and fitted to the time. */
function assemble(
  { picks, removed }: ModelPlan,
  named: readonly Row[],
  chooser: Chooser,
): { rows: Row[]; trimmed: number } {
  const { brief } = chooser;
  const picked = picks.slice(0, MOST_ROWS).map(({ exercise, scheme, note }): Row => {
    const { room, ...dose } = rowFor(exercise, brief);
    const fromModel = { ...withScheme({ ...dose, room }, scheme), room, note };
    return named.find(row => row.exercise === exercise) ?? withScheme(fromModel, brief.scheme);
  });
  const budget = workingSeconds(brief);
  const isShort = removed > 0 && budget !== undefined && estimateSeconds(picked) < TOP_UP_BELOW * budget;
  const topUp = isShort
    ? draftChoices(chooser, picked, budget).map(({ best }) => withScheme(rowFor(best, brief), brief.scheme))
    : [];
  const all = withSections([...picked, ...topUp], chooser);
  if (brief.minutes === undefined) return { rows: all, trimmed: 0 };
  const rows = fitToMinutes(
    all,
    brief.minutes,
    fewestRows(brief) + all.length - picked.length - topUp.length,
  );
  return { rows, trimmed: all.length - rows.length };
}

function gymSentence({ sentence, situation }: Turn): string | undefined {
  const marks = marksOf(sentence, 'gym', 'wanted');
  if (marks.some(mark => mark.machine))
    return 'My library has no cable or weight-stack machine moves, so this uses your other equipment.';
  const toggles = {
    dumbbell: 'freeWeights',
    barbell: 'freeWeights',
    kettlebell: 'freeWeights',
    plate: 'freeWeights',
    smith: 'smithMachine',
    band: 'resistanceBands',
    bench: 'bench',
    roller: 'mobility',
    strap: 'mobility',
  } as const;
  const named = marksOf(sentence, 'gear', 'wanted').flatMap(mark => mark.gear.map(gear => toggles[gear]));
  const off = [
    ...new Set([...named, ...(marks.length > 0 ? (['freeWeights', 'bench'] as const) : [])]),
  ].filter(kind => !situation.settings.equipment.includes(kind));
  if (off.length === 0) return undefined;
  return `${listed(off.map(kind => EQUIPMENT_NAMES[kind]))} ${off.length > 1 ? 'are' : 'is'} off in your equipment, so I left ${off.length > 1 ? 'them' : 'it'} out. You can switch that on in Settings.`;
}

function missingAreasSentence(rows: readonly Row[], brief: Brief): string | undefined {
  const missing =
    brief.style === 'training'
      ? brief.focus.filter(
          focus =>
            !rows.some(
              row =>
                AREAS[focus].categories.includes(row.exercise.category) || belongsTo(row.exercise, focus),
            ),
        )
      : [];
  return missing.length > 0
    ? `Nothing for ${listed(missing.map(focus => AREAS[focus].label.toLowerCase()))} fits your equipment, limits and time.`
    : undefined;
}

export type PlanOptions = {
  /** Why the coach chose these areas. */
  reason?: string;
  /** Exercises to stay away from where there is a choice, such as those of the card being replaced. */
  stale?: readonly string[];
  /** Those of a programme's other days, which give way only to an equal. The chat then has no say in the choice. */
  seen?: readonly string[];
};

/** Builds one workout: code shortlists, the model chooses, and code checks, doses, fits and describes. */
export async function newPlan(
  asked: Brief,
  turn: Turn,
  { reason, stale = [], seen }: PlanOptions = {},
): Promise<Answer> {
  const { situation } = turn;
  const { equipment } = situation.settings;
  const { grants, rows: named } = grantWanted(chooserFor(asked, situation));
  const settled = settleFocus(
    asked,
    grants.map(({ asked: exercise, given }) => given ?? exercise),
    situation,
  );
  const { brief } = settled;
  const chooser = {
    ...chooserFor(brief, situation),
    stale: new Set(stale),
    ...(seen && { seen: new Set(seen), seed: 0 }),
  };
  const understood = understoodChips(brief);
  turn.report({ understood, items: [] });

  const isWholeList =
    asked.focus.length === 0 &&
    named.length >= 3 &&
    asked.minutes === undefined &&
    asked.count === undefined &&
    !/\b(includ\w+|the rest|plus|among)\b/.test(turn.sentence.text);
  const choices = isWholeList ? [] : draftChoices(chooser, named, workingSeconds(brief));
  const places = [
    ...named.map(row => [row.exercise]),
    ...choices.map(({ best, others }) => [best, ...others]),
  ];
  const excuses = [...grants.map(granted => grantSentence(granted, equipment)), gymSentence(turn)];
  if (places.length === 0) {
    return {
      text: paragraph(
        'I have no exercises for that with your equipment and limits.',
        ...excuses,
        'Try another area, lift a limit, or switch on more equipment in Settings.',
      ),
    };
  }

  const isAllowed = (exercise: Exercise): boolean =>
    named.some(row => row.exercise === exercise) ||
    (!obstacleTo(exercise, equipment, brief.limits) &&
      !brief.skipped.some(focus => belongsTo(exercise, focus)));
  const output = await choosePlan(
    turn.model,
    turn.message,
    isWholeList ? places : ordered(places, named, brief),
    text => {
      const soFar = new Set(
        namesSoFar(text)
          .flatMap(name => matchName(name, equipment) ?? [])
          .filter(isAllowed),
      );
      const rows = [...soFar].map(
        exercise =>
          named.find(row => row.exercise === exercise) ?? withScheme(rowFor(exercise, brief), brief.scheme),
      );
      turn.report({ understood, items: itemsOf(rows, situation) });
    },
  );

  const plan = readModelPlan(output, equipment, isAllowed);
  if (plan.picks.length === 0) {
    const removed =
      plan.removed > 0 &&
      `${counted(plan.removed, 'item')} removed: none matched the library, your equipment and your limits.`;
    return { text: paragraph('I couldn’t put a workout together that time.', removed, 'Please ask again.') };
  }
  const { rows, trimmed } = assemble(plan, named, chooser);
  const items = itemsOf(rows, situation);
  const exercises = exercisesOf(rows);
  const lead = `Here is your ${Math.max(1, estimateMinutes(items))}-minute ${brief.style === 'training' ? 'workout' : 'routine'}.`;
  return {
    text: paragraphs(
      paragraph(
        lead,
        reason ?? settled.reason,
        ...excuses,
        ...limitSentences(brief.limits),
        missingAreasSentence(rows, brief),
        shortfallSentence(items, brief),
      ),
      paragraph(formatSentence(brief), guidance(exercises, /^Warm-up/.test(rows[0].note ?? ''), brief)),
    ),
    card: {
      name: plan.name ?? planName(brief),
      items,
      brief,
      facts: { removed: plan.removed, trimmed, understood, changes: [] },
    },
  };
}
