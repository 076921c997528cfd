import { EXERCISES, findExercise } from '@/catalog/catalog';
import { OPEN_BRIEF } from '@/coach/brief';
import { type EngineMessage, GENERATION_LIMITS } from '@/coach/engine';
import { parseSentence } from '@/coach/language/sentence';
import { systemPrompt } from '@/coach/model/prompts';
import { rowFor, withScheme } from '@/coach/planning/dose';
import { trimToLimit } from '@/coach/planning/fit';
import { readModelPlan } from '@/coach/planning/modelPlan';
import { readMinutes } from '@/coach/reading/readMinutes';
import type { Coach, CoachSetup } from '@/coach/types';
import { CATEGORIES } from '@/training/categories';
import { type Equipment, passesEquipment } from '@/training/equipment';
import { newPlan } from '@/training/plans';
import type { ChatMessage } from '@/training/records';

export const BASELINE_CONTEXT_SIZE = 8192;
/** The app's 90 seconds would cut off its long prompt on a slow machine, and count against its plans. */
const LIMITS = { ...GENERATION_LIMITS, timeoutMs: 30 * 60_000 };
const CHAT_WINDOW = 4;
const STATUS = {
  done: 'done',
  stopped: 'stopped',
  tokenLimit: 'stopped',
  timeout: 'error',
  error: 'error',
} as const;

export type Replier = Pick<Coach, 'prepare' | 'reply'>;

function promptWithCatalog(equipment: readonly Equipment[]): string {
  const possible = EXERCISES.filter(exercise => passesEquipment(exercise, equipment));
  const lists = CATEGORIES.map(
    category =>
      `${category}: ${possible
        .filter(exercise => exercise.category === category)
        .map(({ name }) => name)
        .join(', ')}`,
  );
  return [
    'Exercises that you may use:',
    ...lists,
    systemPrompt(equipment),
    'When asked for a workout, reply with that JSON alone, using only the exercises above. Otherwise answer briefly.',
  ].join('\n');
}

function engineMessage({ role, text, planDraft }: ChatMessage): EngineMessage {
  const items = planDraft?.items.map(item => ({
    exerciseName: findExercise(item.exerciseId)?.name,
    sets: item.sets,
    reps: item.targetReps,
    seconds: item.targetSeconds,
    restSec: item.restSec,
  }));
  return {
    role: role === 'user' ? 'user' : 'assistant',
    content: items ? JSON.stringify({ name: planDraft?.name, items }) : text,
  };
}

/** The obvious design: every possible exercise in one system prompt, no grammar, then the same matching and trimming. */
export function createBaseline({ engine, now, newId }: CoachSetup): Replier {
  return {
    prepare: async () => {},
    async reply(text, { settings: { equipment }, chat }) {
      const messages: EngineMessage[] = [
        ...chat.slice(-CHAT_WINDOW).map(engineMessage),
        { role: 'user', content: text },
      ];
      const {
        ending,
        text: output,
        promptTokens,
        outputTokens,
      } = await engine.generate(messages, promptWithCatalog(equipment), LIMITS);
      const {
        name = 'Workout',
        picks,
        removed,
      } = readModelPlan(output, equipment, exercise => passesEquipment(exercise, equipment));
      const rows = picks.map(({ exercise, scheme, note }) => ({
        ...withScheme(rowFor(exercise, OPEN_BRIEF), scheme),
        note,
      }));
      const minutes = readMinutes(parseSentence(text));
      const items = (minutes ? trimToLimit(rows, minutes) : rows).map(
        ({ exercise, sets, targetReps, targetSeconds, restSec, note }, order) => ({
          exerciseId: exercise.id,
          order,
          sets,
          targetReps,
          targetSeconds,
          restSec,
          note,
        }),
      );
      const at = now().toISOString();
      const card = items.length > 0 && {
        text: name,
        planDraft: newPlan({ name, kind: 'plan', source: 'coach', items }, { id: newId(), at }),
        card: { removed, trimmed: rows.length - items.length, understood: [], changes: [] },
      };
      return {
        messages: [
          { id: newId(), role: 'coach', text: output, createdAt: at, status: STATUS[ending], ...card },
        ],
        promptTokens,
        outputTokens,
      };
    },
  };
}
