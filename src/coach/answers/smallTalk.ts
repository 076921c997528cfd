import { likeliest } from '../reader/gist';
import type { Act, Detail } from '../reader/labels';
import type { Turn } from '../turn';
import { bullets, counted } from '../words';
import { limitsKnown } from './limitsAnswer';

export const OFF_TOPIC =
  'I can only help with training: ask me for a workout, a change to a plan, exercise form or your log.';
export const ENGLISH_ONLY = 'I read only English. Try “30-minute leg day, easy on knees”.';
export const NO_NOTE =
  'I don’t have a reliable answer to that. I can plan or adjust a workout, explain an exercise, or look in your log.';
export const NO_LOADS_IN_PLANS =
  'A plan holds sets, reps and rests, not weights, so nothing changed. Type the weight beside each set as you train, and it will be your hint next time.';
export const MANAGED_IN_PLANS = 'I can’t delete or copy a plan from the chat: do that in the Plans tab.';
export const NOTHING_TO_CHANGE =
  'I found no plan to change. Name one of your saved plans, or ask me for a new workout.';

/** These never claim to have done anything. */
const REPLIES: Record<Exclude<Detail<'chat' | 'app'>, 'plans' | 'memory'>, string> = {
  hi: 'Hi! Tell me what you want to train and how long you have, and I’ll put a workout together.',
  thanks: 'You’re welcome. Tell me when you want another workout or a change to this one.',
  bye: 'See you at the next workout.',
  ok: 'Good. Tap Start on a plan when you’re ready, or ask me anything about your training.',
  remark:
    'Thanks for telling me. Ask me for a workout, or anything about your training, whenever you’re ready.',
  done: 'Well done. Eat, drink and sleep well, and give those muscles about two days. If you logged your sets, I can suggest your loads next time.',
  upset:
    'Sorry that I missed it. Tell me in a few words what you want, such as “no lunges” or “20 minutes of core”, or say “undo” to take my last change back.',
  who: 'I’m an AI coach that runs on your phone, not a person or a certified trainer. I plan and adjust workouts from this app’s library, and explain exercise form.',
  help: 'I plan workouts, adjust your routines, explain exercise form and look things up in your log. Try “30-minute leg day, easy on knees” or “how do I do a Romanian deadlift?”',
  privacy:
    'I run on your phone with no internet. Your chat and your training log stay on this device unless you export a backup.',
  editlog:
    'I can’t change your log from here. Open the workout in History to edit or delete it. Clear chat is at the top of this screen, and Delete all data is in Settings.',
  logset:
    'Good work. I can’t log sets from the chat. Start a workout from a plan, then enter each set there and tick it.',
  save: 'I can’t do that from the chat. Tap Save or Start on the workout’s card. A saved plan changes only when you save over it.',
  settings:
    'I can’t change settings from the chat. Settings has your equipment, weight unit, and backup of your training data.',
};

const MOST_LISTED = 20;

function savedPlans({ situation: { plans }, sentence }: Turn): string {
  if (/\b(delete|remove|rid|erase|duplicate|copy)\b/.test(sentence.text)) return MANAGED_IN_PLANS;
  if (plans.length === 0) return 'You have no saved plans yet. Tap Save on a workout’s card to keep it.';
  const lines = plans
    .slice(0, MOST_LISTED)
    .map(({ name, items }) => `${name}: ${counted(items.length, 'exercise')}`);
  return `You have ${counted(plans.length, 'saved plan')}, all in the Plans tab:\n${bullets(lines)}`;
}

/** Replies that need no thought. */
export function smallTalk(act: Act, turn: Turn): string | undefined {
  if (act !== 'chat' && act !== 'app') return undefined;
  const detail = likeliest(turn.gist.details(act));
  return detail === 'plans'
    ? savedPlans(turn)
    : detail === 'memory'
      ? limitsKnown(turn.memory.today)
      : REPLIES[detail];
}
