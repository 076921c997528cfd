import type { Detail } from '../reader/labels';

export type Topic = Exclude<Detail<'ask'>, 'bestfor' | 'other'>;

/** The sentences of a note that `isList` stand alone, so the one that answers can lead. */
export type Note = { about: string; text: string; isList?: boolean };

/** What the coach knows beyond single exercises. */
export const TRAINING_NOTES: Record<Topic, Note> = {
  rest: {
    about: 'rest between sets',
    text: 'Resting lets your strength recover for the next set. Rest 2 to 5 minutes between heavy sets, 1 to 2 minutes when you train for muscle size, and 30 to 60 seconds for endurance or circuits. If your reps fall sharply from one set to the next, rest longer.',
  },
  reps: {
    about: 'rep ranges',
    text: 'For strength, use 1 to 6 reps with a heavy load. For muscle size, 6 to 12 reps is the usual range, and lighter sets work too if you end close to failure. For endurance, use 12 to 25. If you are new, 2 or 3 sets of 8 to 12 suits every goal.',
  },
  sets: {
    about: 'number of sets',
    text: 'About 10 hard sets per muscle a week is a good target for growth, and up to 20 if you recover well. Spread them over two or more days, with 2 to 4 sets per exercise. Beginners progress on fewer.',
  },
  frequency: {
    about: 'how often to train',
    text: 'Train each major muscle at least twice a week. That is 2 or 3 full-body days for a beginner, and 3 to 5 days once you are experienced. Leave about 48 hours before you work the same muscles hard again.',
  },
  restdays: {
    about: 'rest days',
    text: 'Give a muscle about 48 hours to recover before you train it hard again, and keep 1 or 2 rest days a week. You can be active every day by alternating muscle groups, or with walking and mobility work.',
  },
  soreness: {
    about: 'soreness',
    text: 'Muscle soreness that peaks 24 to 48 hours after training is normal, above all after something new, and it fades within a few days. Light movement, sleep and food help. Train other muscles, or go lighter, until it eases. Soreness is not a measure of a good workout. Sharp pain, swelling or dark urine is different and needs a doctor.',
  },
  overload: {
    about: 'progressive overload',
    text: 'Progressive overload means gradually asking for more: more reps, more weight or another set. When you reach the top of your rep range on every set, two workouts running, add the smallest step, about 2.5 kg or 5 lb on a bar. Without weights, add reps and then move to a harder version.',
  },
  startweight: {
    about: 'choosing a weight',
    text: 'Start with a weight that you could lift 12 to 15 times with good form, and end each set with 2 or 3 reps to spare. If the last reps fly up, go a little heavier next set. If your form changes, go lighter.',
  },
  plateau: {
    about: 'plateaus',
    text: 'When a lift stalls for two or three workouts, deload: take about 10% off the weight and build back in small steps. Check your sleep, food and rest between sets too. A change of rep range for a few weeks often restarts progress.',
  },
  deload: {
    about: 'deloads',
    text: 'A deload is an easy week that lets fatigue fade: do about half your usual sets with 10 to 20% less weight. Take one every 4 to 8 weeks of hard training, or when your lifts stall and you feel run down. I can make a deload version of any plan.',
  },
  failure: {
    about: 'training to failure',
    text: 'You don’t need to train to failure. Stopping 1 to 3 reps short builds about as much muscle and strength with less fatigue. RIR is the reps that you have in reserve, and RPE is effort out of 10, so RPE 8 means about 2 reps left.',
  },
  warmup: {
    about: 'warming up',
    text: 'Warm up for 5 to 10 minutes with easy cardio and moving drills for the joints that you will use. Before a heavy lift, add 2 or 3 lighter sets that build toward your working weight. Save long held stretches for the end.',
  },
  stretching: {
    about: 'stretching',
    text: 'Use moving, dynamic drills before a workout and held stretches after it. Hold each stretch for 10 to 30 seconds without bouncing, to about 60 seconds in all, on 2 or more days a week. It should pull, never hurt.',
  },
  cardioorder: {
    about: 'cardio and lifting',
    text: 'Do first what matters most to you. For strength or muscle, lift first and do cardio after, or on another day. A moderate amount of cardio will not cost you muscle.',
  },
  cardioamount: {
    about: 'how much cardio',
    text: 'Aim for 150 to 300 minutes of moderate activity a week, or 75 to 150 vigorous minutes, plus strength work on 2 or more days. Brisk walking counts, and some is always better than none.',
  },
  intervals: {
    about: 'intervals and steady cardio',
    text: 'HIIT is high-intensity interval training: short, hard efforts with easy breaks. It saves time but is tiring, so 1 to 3 sessions a week is plenty. Steady cardio, at a pace where you can talk, is easier to recover from. Both build fitness.',
  },
  fatloss: {
    about: 'losing fat',
    text: 'Fat loss comes from eating a little less than you burn, steadily, at about 0.5 to 1% of your body weight a week. Lift 2 to 4 times a week to keep your muscle, and add walking or cardio that you enjoy. Faster than that costs muscle and rarely lasts. A dietitian can help with the food side, and I can plan your week: tell me how many days you have.',
  },
  spotfat: {
    about: 'spot reduction',
    text: 'You can’t spot-reduce fat: training a muscle does not burn the fat on top of it. Ab work builds the muscle, and overall fat loss, from a modest calorie deficit and full-body training, is what shows it.',
  },
  muscle: {
    about: 'building muscle',
    text: 'Muscle grows from hard sets that get gradually harder: about 10 or more a week for each muscle, ending 1 to 3 reps short of failure. Weights, bands and bodyweight all work. Back it with enough food, protein and sleep.',
  },
  bulky: {
    about: 'getting bulky',
    text: 'Lifting will not make you bulky by accident: large muscles take years of deliberate training and eating. A toned look is simply some muscle with less fat over it, and muscle never turns into fat.',
  },
  results: {
    about: 'time to see results',
    text: 'You will usually feel stronger within 2 to 4 weeks and see a change in 8 to 12, if you train at least twice a week. Your log shows progress sooner than the mirror does.',
  },
  length: {
    about: 'workout length',
    text: 'Most people do well with 30 to 60 minutes and 4 to 8 exercises. Even 15 to 20 minutes works if you keep to a few big movements and do it regularly.',
  },
  order: {
    about: 'exercise order',
    text: 'Do the big, multi-joint lifts first, while you are fresh, then the single-joint work, then core. Heavier goes before lighter.',
  },
  compound: {
    about: 'compound and isolation moves',
    text: 'A compound exercise moves several joints and many muscles at once, like a squat, press or row. An isolation exercise moves one joint, like a curl. Build a workout on compounds and add isolation for what you want more of.',
  },
  splits: {
    about: 'training splits',
    text: 'Choose by the days that you have: full body for 2 or 3 days a week, upper/lower for 4, and push, pull, legs for 5 or 6. With the same weekly sets the results are much alike.',
  },
  formats: {
    about: 'set formats',
    isList: true,
    text: 'A superset is two exercises back to back with no rest between them, and a circuit is several. In a drop set you lower the weight and carry on. EMOM means starting a set every minute on the minute, AMRAP is as many reps or rounds as possible, and Tabata is 8 rounds of 20 seconds on and 10 off.',
  },
  notation: {
    about: 'gym notation',
    isList: true,
    text: 'A rep is one repetition, and a set is a run of reps before you rest, so 3 × 10 is 3 sets of 10 reps. Your 1RM, or one-rep max, is the most that you can lift once, and a PR is a personal record. RPE rates effort out of 10, so RPE 8 leaves about 2 reps in reserve (RIR).',
  },
  tempo: {
    about: 'lifting speed',
    text: 'Lower the weight under control, in about 2 to 3 seconds, and lift it with intent. Going slower than that adds little. Control and a full range matter more than any exact tempo.',
  },
  bracing: {
    about: 'breathing and bracing',
    text: 'Breathe in as you lower and out as you make the effort. For heavy lifts, take a breath into your belly, brace as if about to be poked in the stomach, and breathe out past the hardest point. Don’t hold your breath if you are pregnant or have high blood pressure.',
  },
  sleep: {
    about: 'sleep and fatigue',
    text: 'Aim for 7 to 9 hours of sleep, since that is when you adapt. Falling performance, poor sleep and lasting fatigue are signs of too much training: take a few easy days, and see a doctor if it does not lift.',
  },
  comeback: {
    about: 'coming back after a break',
    text: 'A missed workout does no harm: do it next time, and don’t double up. A week or two off costs very little, and strength comes back faster than it first came. After a longer break, start 10 to 20% lighter with fewer sets, and build back over 2 to 3 weeks.',
  },
  protein: {
    about: 'protein',
    text: 'Most people who lift do well on about 1.6 g of protein per kg of body weight a day (0.7 g per lb), from any food. Shakes are only a convenience. For a diet made for you, or if you have kidney trouble, ask a dietitian or doctor.',
  },
  food: {
    about: 'food and drink',
    text: 'I coach training, not diets. As a rule, have a light meal with some carbohydrate and protein 1 to 3 hours before a workout, eat a normal meal after, and drink to thirst. For calories or a meal plan, ask a registered dietitian.',
  },
  supplements: {
    about: 'supplements',
    text: 'You don’t need supplements to make progress: training, food and sleep do nearly all of it. I don’t advise on products or doses, so ask a doctor or pharmacist before you take one.',
  },
  timeofday: {
    about: 'time of day',
    text: 'The best time to train is the one that you can keep to. Warm up a little longer early in the morning, and finish hard sessions an hour or two before bed.',
  },
  heat: {
    about: 'training in the heat',
    text: 'In the heat, train in the cooler hours, go easier, rest longer and drink to thirst. Stop and cool down if you feel dizzy, sick or confused. In the cold, warm up for longer.',
  },
  motivation: {
    about: 'motivation',
    text: 'Make it small enough that you can’t refuse: two short workouts a week, on fixed days. A rest day is fine too. On a flat day, promise yourself just 10 minutes. Ask me for a 10-minute workout and start there.',
  },
  variety: {
    about: 'changing a routine',
    text: 'Keep your main lifts for at least 6 to 8 weeks, so that you can measure progress. Change an exercise when it stalls, hurts or bores you. Muscles need more work over time, not surprise.',
  },
  accessories: {
    about: 'belts, straps and shoes',
    text: 'None of it is needed to start. Flat, firm shoes help with squats and deadlifts. A belt can help you brace on very heavy sets, and straps help when your grip gives out before your back does.',
  },
  equipment: {
    about: 'kinds of equipment',
    text: 'Every kind of equipment builds strength if the sets are hard and you keep progressing. A barbell loads heaviest, dumbbells are the most versatile, and bands travel best. At home, adjustable dumbbells go furthest.',
  },
  imbalance: {
    about: 'one weaker side',
    text: 'A small difference between sides is normal. Use one-sided exercises, start with the weaker side, and match its reps on the stronger one. If the weakness came on suddenly, see a doctor.',
  },
  pain: {
    about: 'pain during exercise',
    text: 'Burning, tired muscles are normal, and so is painless clicking or popping. Sharp pain, or pain in a joint, means stop that move and try a lighter load or a shorter range. See a doctor or physiotherapist if it lasts more than a week or two.',
  },
  cold: {
    about: 'training with a cold',
    text: 'With only a mild head cold, a light workout is usually fine. With a fever, a chest cough or aching all over, rest until you have been better for a day or two, and see a doctor if it does not ease.',
  },
  age: {
    about: 'age',
    text: 'Strength training helps at every age. Start light, learn the movements, and add a little at a time on 2 or 3 days a week. From 65, add balance work. If you have a heart, kidney or metabolic condition, ask your doctor first.',
  },
  calories: {
    about: 'calories burned',
    text: 'I can’t measure what you burn. Roughly, a 70 kg (155 lb) person uses 4 to 7 calories a minute lifting, about 5 walking briskly, and 8 to 12 running or doing hard intervals. A heavier person uses more. Watches and machines are often well off.',
  },
  running: {
    about: 'starting to run',
    text: 'Start by mixing running and walking: 1 minute of easy running and 2 of walking, for 20 to 25 minutes, 3 days a week with a day off between. Run a little more and walk a little less each week, at a pace where you can talk. Most people reach 30 minutes, or about 5 km, in 9 to 12 weeks.',
  },
  cramp: {
    about: 'cramps, stitches and shaking',
    text: 'For a cramp, stop and gently stretch the muscle until it lets go. For a side stitch, slow down and breathe out fully, and leave longer after meals. Shaking late in a hard set is ordinary fatigue. Build up gradually and drink to thirst. See a doctor about cramps that keep coming.',
  },
  period: {
    about: 'training during a period',
    text: 'It is fine to train during your period, and movement often eases cramps. Go by how you feel: keep your usual workout, or go lighter for a day or two. If pain or bleeding is heavy, or your periods stop, see a doctor.',
  },
  max: {
    about: 'one-rep max',
    text: 'Your 1RM, or one-rep max, is the most that you can lift once. You don’t need to test it: tell me a hard set, such as “my 1RM from 80 kg for 8 reps”, and I’ll estimate it. If you do test, warm up in small steps, with safety arms or a spotter.',
  },
  units: {
    about: 'kilograms and pounds',
    text: '1 kg is about 2.2 lb. Give me a weight, such as “225 lb in kg”, and I’ll convert it. Settings has the unit that the app shows.',
  },
  recomp: {
    about: 'bulking and cutting',
    text: 'You can lose fat and gain muscle at once, above all if you are new or coming back: lift 2 to 4 times a week, eat enough protein, and keep any calorie deficit small. To bulk, eat a small surplus and gain about 1% of your body weight a month. To cut, eat a small deficit and keep lifting.',
  },
  hangover: {
    about: 'hangovers and mild headaches',
    text: 'With a hangover or a mild headache, drink water and eat first, then rest or keep it light: a walk or some stretching, nothing heavy. Never train after drinking, and know that alcohol slows recovery. Stop if the headache grows. One that is sudden and severe needs emergency care.',
  },
  heartrate: {
    about: 'heart rate and breathing hard',
    text: 'A high heart rate and heavy breathing are normal in hard exercise, and should settle within a few minutes of rest. At an easy pace, or zone 2, you can talk in sentences, and at a hard one only in words. Stop and get medical help for chest pain, faintness, or a heartbeat that is irregular or will not settle.',
  },
  stress: {
    about: 'stress and mood',
    text: 'Exercise does help stress and mood, and even a 10-minute walk counts. Choose something that you enjoy and keep it moderate: ask me for a gentle workout or a stretch. If low mood or anxiety lasts, talk to a doctor too.',
  },
  nausea: {
    about: 'feeling queasy',
    text: 'Feeling a little sick after a hard effort is common. Sit down and sip water until it passes. Next time warm up, rest longer between sets, and leave 1 to 3 hours after a meal. If it keeps happening, or comes with chest pain or faintness, get medical care.',
  },
  hands: {
    about: 'hands and grip',
    text: 'Hold the bar at the base of your fingers, not in your palm, so that the skin is not pinched. Chalk helps. File calluses flat, and keep a blister clean and covered until it heals. If your grip gives out first, use straps on your heaviest sets and add holds or carries.',
  },
  strain: {
    about: 'a mild strain or sprain',
    text: 'For a mild pull or sprain, stop what hurts, rest it for a few days, and keep moving gently. You can train other areas. Build back slowly once it is free of pain, and see a doctor or physiotherapist if it is no better in a week or two. Get urgent care for a pop, swelling, heavy bruising, numbness, or if it won’t take your weight.',
  },
  pelvic: {
    about: 'the pelvic floor',
    text: 'My library has no pelvic floor exercises, which are hard to show. To find the muscles, squeeze and lift as if to stop wind, hold for a few seconds while you breathe, and let go fully; do about 10, a few times a day. Leaking in exercise is common and treatable, so see a doctor or pelvic health physiotherapist. Tell me “no jumping” and I’ll leave impact out.',
  },
  schedule: {
    about: 'which days to train',
    text: 'Any days will do, so choose the ones that you can keep. Leave about a day between workouts for the same muscles: Monday, Wednesday and Friday suits three. If your days must run together, train different areas on each. Tell me how many days you have and I’ll plan the week.',
  },
  engage: {
    about: 'feeling a muscle work',
    text: 'To feel a muscle, go lighter, slow down, and pause where it is shortest. For your lats, draw your shoulders down and your elbows toward your hips. For your glutes, push through your heels and squeeze at the top. For your core, brace as if about to be poked. Name an exercise and I’ll give you its own cues.',
  },
  youth: {
    about: 'children and teenagers',
    text: 'Strength training is safe for children and teenagers, and does not stunt growth, when an adult who knows it supervises. Start with bodyweight, put technique first, keep any weight light, and leave out one-rep maxes.',
  },
  pregnancy: {
    about: 'exercise in pregnancy',
    text: 'In a healthy pregnancy, moderate exercise is encouraged, but check with your midwife or doctor first. Keep to a pace at which you can talk, and avoid overheating, fall risks and lying flat on your back after 16 weeks.',
  },
};
