import { findExercise } from '@/catalog/catalog';
import { createScriptedEngine } from '@/engines/scripted';
import { EQUIPMENT } from '@/training/equipment';
import { DEFAULT_SETTINGS } from '@/training/records';
import { logOf } from '@/training/trainingLog';
import { createCoach } from '../coach';
import { exerciseNamed } from '../language/mentions';
import { firstChoiceOf } from '../model/grammar';

export const NOW = new Date('2027-01-06T12:00:00');

export const itemOf = (name, sets = 3, targetReps = 10, restSec = 60) => ({
  exerciseId: exerciseNamed(name).id,
  order: 0,
  sets,
  targetReps,
  restSec,
});

export function savedPlan(name, items) {
  const at = '2026-12-01T10:00:00.000Z';
  return {
    id: name.replace(/\W/g, '_'),
    name,
    kind: 'plan',
    source: 'manual',
    createdAt: at,
    updatedAt: at,
    items: items.map((item, order) => ({ ...item, order })),
  };
}

export function finishedSession(daysAgo, name, sets) {
  const startedAt = new Date(NOW.getTime() - daysAgo * 864e5).toISOString();
  const entry = {
    exerciseId: exerciseNamed(name).id,
    order: 0,
    sets: sets.map(([weightKg, reps], index) => ({ index, weightKg, reps, done: true })),
  };
  return {
    id: `session-${daysAgo}`,
    name: 'Workout',
    startedAt,
    endedAt: startedAt,
    status: 'finished',
    entries: [entry],
  };
}

/** A chat with the coach on a scripted engine, which by default takes the first choice that the grammar offers. */
export function startChat({
  equipment = [...EQUIPMENT],
  unit = 'kg',
  plans = [],
  sessions = [],
  chat = [],
  script = ({ grammar }) => firstChoiceOf(grammar),
} = {}) {
  let ids = 0;
  const clock = { now: NOW };
  const engine = createScriptedEngine(script);
  const coach = createCoach({ engine, now: () => clock.now, newId: () => `id-${ids++}` });
  const trainee = { settings: { ...DEFAULT_SETTINGS, equipment, unit }, plans, chat, log: logOf(sessions) };

  async function sendAll(text, onProgress) {
    const { messages } = await coach.reply(text, trainee, onProgress);
    chat.push(
      { id: `id-${ids++}`, role: 'user', text, createdAt: clock.now.toISOString(), status: 'done' },
      ...messages,
    );
    return messages;
  }
  async function send(...texts) {
    for (const text of texts) await sendAll(text);
    return chat.at(-1);
  }
  return { coach, engine, trainee, clock, send, sendAll };
}

export const exercisesOn = message => message.planDraft.items.map(item => findExercise(item.exerciseId));
export const namesOn = message => exercisesOn(message).map(exercise => exercise.name);
