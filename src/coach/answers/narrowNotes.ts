import type { Topic } from './trainingNotes';

export const PAINLESS_CLICKING =
  'Painless clicking or popping in a joint is normal and does no harm. See a doctor or physiotherapist if it starts to hurt, swell or lock.';

/** Where a question within a topic has an answer of its own, the words that show it, and that answer. */
export const NARROW_NOTES: Partial<Record<Topic, readonly (readonly [RegExp, string])[]>> = {
  pain: [
    [/\b(click|pop|crack|creak)\w*\b.*\b(no pain|painless|(doesnt|dont|not) hurt)/, PAINLESS_CLICKING],
    [
      /\basleep\b/,
      'A limb that falls asleep in one position should wake within a minute of moving. See a doctor if numbness lasts or keeps coming back.',
    ],
    [
      /\bshins?\b/,
      'Sore shins usually mean too much running or jumping too soon. Cut it back until they settle, then build up slowly, and check your shoes. See a doctor if one spot hurts, or it hurts at rest.',
    ],
    [
      /\barthritis\b/,
      'Regular exercise usually eases arthritis, and strength work protects the joints. Stay in a range that does not hurt, and ease off during a flare. Tell me which joints it affects and I’ll plan around them, and follow your doctor’s advice.',
    ],
  ],
  soreness: [
    [
      /\b(not|never|no|dont (get|feel)) sore/,
      'You don’t need to be sore: soreness is not a measure of a good workout, and it fades as you adapt. If your reps or weights rise over the weeks, it is working.',
    ],
  ],
  motivation: [
    [
      /\b(nervous|anxious|intimidat\w+|embarrass\w+|scared|judg\w+)\b/,
      'Nearly everyone is nervous at first, and others are busy with their own workouts. Go at a quiet hour with a simple plan in hand: ask me for a beginner workout, and watch its demos before you go.',
    ],
  ],
  heat: [
    [
      /\bsweat/,
      'Sweating a lot or a little is normal, and is no measure of a workout: it is how you cool down. Drink to thirst, and go easier in the heat.',
    ],
  ],
  equipment: [
    [/\bbar(bell)? weigh/, 'A standard bar weighs 20 kg (45 lb), and counts toward the weight that you log.'],
  ],
  sleep: [
    [
      /\b(slept|tired today|last night|no sleep)\b/,
      'After a short night, or on a tired day, go lighter and shorter with no heavy lifts, or rest. One such day costs you nothing. Aim for 7 to 9 hours of sleep.',
    ],
  ],
  food: [
    [
      /\b(water|hydrat\w+)\b/,
      'Drink water to thirst, so that your urine stays pale. About 2 litres a day suits most people, with more when you sweat.',
    ],
    [
      /\b(empty stomach|fasted)\b/,
      'Training on an empty stomach is fine for most people. If you feel weak, eat something light 1 to 3 hours before.',
    ],
  ],
  hangover: [
    [
      /^(does|is|will|how) .*\b(alcohol|beer|wine|drinking)\b/,
      'Heavy drinking harms sleep and recovery, and so slows muscle gain. The odd drink matters little. Never train after drinking.',
    ],
  ],
  accessories: [
    [
      /\bbelt\b/,
      'You don’t need a belt to start. It can help you brace on very heavy squats and deadlifts, once your form is solid without one.',
    ],
  ],
};
