import type { Sentence } from '../language/sentence';

export const OFF_TOPIC =
  'I can only help with training: ask me for a workout, a change to a plan, exercise form or your log.';
export const WHAT_I_DO =
  'I plan workouts, adjust your routines, explain exercise form and look things up in your log. Try “30-minute leg day, easy on knees” or “how do I do a Romanian deadlift?”';
export const WELCOME = 'You’re welcome. Tell me when you want another workout or a change to this one.';
export const NO_NOTE =
  'I don’t have a reliable answer to that. I can plan or adjust a workout, explain an exercise, or look in your log.';

const POLITE =
  '(?:coach|there|again|so much|a lot|very much|mate|man|buddy|dude|bro|friend|you|for (?:that|this|the \\w+|your help)|that|this|thats|its|was|is|looks?|sounds?|really|so|very|all|now|then|i|it|will do|good|great|perfect|awesome|nice|cool|helpful|helps|amazing|brilliant|lovely|excellent|one|workout|plan|session|love|loved|like|[,.?])';
const only = (words: string): RegExp =>
  new RegExp(`^(?:${POLITE} )*(?:${words})(?: (?:${words}|${POLITE}))*$`);

/** Replies that need no thought. They never claim to have done anything. */
const REPLIES: readonly (readonly [RegExp, string])[] = [
  [
    only(
      'hi|hii|hey|heyy|hello|hiya|yo|sup|howdy|morning|evening|afternoon|whats up|how (are|r) you|hows it going',
    ),
    'Hi! Tell me what you want to train and how long you have, and I’ll put a workout together.',
  ],
  [only('thanks|thank|cheers|ta|appreciate|appreciated|legend|youre the best'), WELCOME],
  [only('bye|goodbye|see you|see ya|later|night|goodnight|cya|tomorrow'), 'See you at the next workout.'],
  [
    only(
      'ok|okay|k|kk|alright|got it|sure|yes|yeah|yep|good|great|perfect|awesome|nice|cool|sweet|love|lol|haha|done',
    ),
    'Good. Tap Start on a plan when you’re ready, or ask me anything about your training.',
  ],
  [
    /^(help|help me)( [.?])*$|\b(what (can|do) you do|who are you|what are you|how (do you|does this( app)?) work|what can (you help|i ask)|are you (a |an )?(real|human|ai|bot|robot|person))\b/,
    WHAT_I_DO,
  ],
  [
    /^(please |can you |could you )?(write|translate|solve|code|debug|sing|compose|draw|book|summari[sz]e|tell me a (joke|story))\b(?!.*\b(workout|routine|plan|program\w*|session|exercises?|split|down)\b)/,
    OFF_TOPIC,
  ],
  [
    /\b(privacy|private|my data|internet|offline|cloud|upload\w*)\b/,
    'I run on your phone with no internet. Your chat and your training log stay on this device unless you export a backup.',
  ],
  [
    /\b(delete|erase|remove|clear|wipe|edit|fix|correct)\b.*\b(log|history|yesterday\w*|last (workout|session)|all (my )?data|chat)\b/,
    'I can’t change your log from here. Open the workout in History to edit or delete it. Clear chat is at the top of this screen, and Delete all data is in Settings.',
  ],
  [
    /^(please |can you |could you )?(log|record|track|enter)\b|^(i )?(just )?(did|got|hit) \d+ (reps )?(at|@|x|with) \d+|\b(log|record) (that|this|it)\b|\bto my (log|history)\b/,
    'I can’t log sets from the chat. Start a workout from a plan, then enter each set there and tick it.',
  ],
  [
    /^(please |can you |could you )?(save|start) (it|this|that|the)( workout| plan| one)?( please| for me)?( [.?])*$/,
    'I can’t do that from the chat. Tap Save or Start on the workout’s card.',
  ],
  [
    /\b(export|import|back ?up my|restore my)\b|\b(switch|change) (\w+ )?to (kg|lb)\b|\b(change|update|set) my (equipment|units?)\b/,
    'That is in Settings: equipment, weight unit, and backup of your training data.',
  ],
];

export function smallTalk({ text }: Sentence): string | undefined {
  return REPLIES.find(([pattern]) => pattern.test(text))?.[1];
}

export function isSigningOff({ text }: Sentence): boolean {
  return (
    /\b(thanks|thank you|cheers|ta|perfect|thats all|see you|bye)\b/.test(text) &&
    !/\b(but|though)\b/.test(text)
  );
}
