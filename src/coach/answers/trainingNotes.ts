/** What the coach knows beyond single exercises. `asks` are the ways in which people bring the topic up. */
export type TrainingNote = { about: string; asks: string[]; text: string };

const note = (about: string, asks: string, text: string): TrainingNote => ({
  about,
  asks: asks.split('; '),
  text,
});

export const TRAINING_NOTES: readonly TrainingNote[] = [
  note(
    'rest between sets',
    'how long rest between sets; rest time; rest periods; break between sets; wait between sets; heavy sets rest; rest between exercises',
    'Rest 2 to 5 minutes between heavy sets, 1 to 2 minutes when you train for muscle size, and 30 to 60 seconds for endurance or circuits. If your reps fall sharply from one set to the next, rest longer.',
  ),
  note(
    'rep ranges',
    'how many reps; rep range; reps for muscle size hypertrophy; reps for strength; reps for endurance; high reps or low reps; heavy or light weights; sets and reps',
    'For strength, use 1 to 6 reps with a heavy load. For muscle size, 6 to 12 reps is the usual range, and lighter sets work too if you end close to failure. For endurance, use 12 to 25. If you are new, 2 or 3 sets of 8 to 12 suits every goal.',
  ),
  note(
    'number of sets',
    'how many sets; sets per muscle per week; weekly volume; sets per exercise; enough sets; too much volume',
    'About 10 hard sets per muscle a week is a good target for growth, and up to 20 if you recover well. Spread them over two or more days, with 2 to 4 sets per exercise. Beginners progress on fewer.',
  ),
  note(
    'how often to train',
    'how often; how many days a week; times per week; frequency; twice a week enough; days per week lift; how often each muscle',
    'Train each major muscle at least twice a week. That is 2 or 3 full-body days for a beginner, and 3 to 5 days once you are experienced. Leave about 48 hours before you work the same muscles hard again.',
  ),
  note(
    'rest days',
    'rest days; day off; every day ok; daily; same muscle two days in a row; consecutive days; how long to recover; recovery between workouts; abs everyday',
    'Give a muscle about 48 hours to recover before you train it hard again, and keep 1 or 2 rest days a week. You can be active every day by alternating muscle groups, or with walking and mobility work.',
  ),
  note(
    'soreness',
    'sore after workout; doms; soreness normal; train while sore; still sore; sore muscles two days later; stiff next day; not sore good workout; need to be sore; reduce soreness',
    'Muscle soreness that peaks 24 to 48 hours after training is normal, above all after something new, and it fades within a few days. Light movement, sleep and food help. Train other muscles, or go lighter, until it eases. Soreness is not a measure of a good workout. Sharp pain, swelling or dark urine is different and needs a doctor.',
  ),
  note(
    'progressive overload',
    'progressive overload; when to add weight; increase weight; go heavier; move up in weight; how to progress; get stronger; how much weight to add',
    'Progressive overload means gradually asking for more: more reps, more weight or another set. When you reach the top of your rep range on every set, two workouts running, add the smallest step, about 2.5 kg or 5 lb on a bar. Without weights, add reps and then move to a harder version.',
  ),
  note(
    'choosing a weight',
    'what weight to start with; how heavy; choose pick weight; starting weight; right weight; too heavy or too light; what size dumbbells',
    'Start with a weight that you could lift 12 to 15 times with good form, and end each set with 2 or 3 reps to spare. If the last reps fly up, go a little heavier next set. If your form changes, go lighter.',
  ),
  note(
    'plateaus',
    'plateau; stuck; stalled; not progressing; no progress; not seeing progress; not seeing results; not getting stronger; stopped improving; same weight for weeks; not growing',
    'When a lift stalls for two or three workouts, deload: take about 10% off the weight and build back in small steps. Check your sleep, food and rest between sets too. A change of rep range for a few weeks often restarts progress.',
  ),
  note(
    'deloads',
    'deload; what is a deload week; when to deload; lighter week; recovery week',
    'A deload is an easy week that lets fatigue fade: do about half your usual sets with 10 to 20% less weight. Take one every 4 to 8 weeks of hard training, or when your lifts stall and you feel run down. I can make a deload version of any plan.',
  ),
  note(
    'training to failure',
    'train to failure; every set to failure; how hard should sets be; reps in reserve; rir; rpe; how close to failure; effort',
    'You don’t need to train to failure. Stopping 1 to 3 reps short builds about as much muscle and strength with less fatigue. RIR is the reps that you have in reserve, and RPE is effort out of 10, so RPE 8 means about 2 reps left.',
  ),
  note(
    'warming up',
    'need to warm up; how to warm up; how long warm up; warm up sets; warm up before lifting; skip warm up',
    'Warm up for 5 to 10 minutes with easy cardio and moving drills for the joints that you will use. Before a heavy lift, add 2 or 3 lighter sets that build toward your working weight. Save long held stretches for the end.',
  ),
  note(
    'stretching',
    'stretch before or after; static or dynamic stretching; how long hold a stretch; how often stretch; get more flexible; need to cool down; flexibility or mobility',
    'Use moving, dynamic drills before a workout and held stretches after it. Hold each stretch for 10 to 30 seconds without bouncing, to about 60 seconds in all, on 2 or more days a week. It should pull, never hurt.',
  ),
  note(
    'cardio and lifting',
    'cardio before or after weights; cardio kill gains; cardio and lifting same day; run and lift; cardio first',
    'Do first what matters most to you. For strength or muscle, lift first and do cardio after, or on another day. A moderate amount of cardio will not cost you muscle.',
  ),
  note(
    'how much cardio',
    'how much cardio; how much exercise per week; minutes of activity guidelines; steps a day; is walking enough; walking count',
    'Aim for 150 to 300 minutes of moderate activity a week, or 75 to 150 vigorous minutes, plus strength work on 2 or more days. Brisk walking counts, and some is always better than none.',
  ),
  note(
    'intervals and steady cardio',
    'what is hiit; hiit or steady state; liss; zone 2; intervals better; how often hiit; heart rate zone',
    'HIIT is high-intensity interval training: short, hard efforts with easy breaks. It saves time but is tiring, so 1 to 3 sessions a week is plenty. Steady cardio, at a pace where you can talk, is easier to recover from. Both build fitness.',
  ),
  note(
    'losing fat',
    'lose weight; lose fat; burn fat; best for weight loss; cardio or weights for fat loss; get lean; calorie deficit; cutting',
    'Fat loss comes from eating a little less than you burn, steadily, at about 0.5 to 1% of your body weight a week. Lift 2 to 4 times a week to keep your muscle, and add walking or cardio that you enjoy. A dietitian can help with the food side.',
  ),
  note(
    'spot reduction',
    'lose belly fat; spot reduce; spot reduction; crunches burn belly fat; get rid of love handles; get visible abs; six pack; flat stomach; arm fat; thigh fat',
    'You can’t spot-reduce fat: training a muscle does not burn the fat on top of it. Ab work builds the muscle, and overall fat loss, from a modest calorie deficit and full-body training, is what shows it.',
  ),
  note(
    'building muscle',
    'how to build muscle; gain muscle; get bigger; grow; hypertrophy; bulk; build muscle with bodyweight; without weights; bands build muscle; lose fat and gain muscle same time',
    'Muscle grows from hard sets that get gradually harder: about 10 or more a week for each muscle, ending 1 to 3 reps short of failure. Weights, bands and bodyweight all work. Back it with enough food, protein and sleep.',
  ),
  note(
    'getting bulky',
    'will lifting make me bulky; too muscular; women lift weights; toning or building; muscle turn into fat',
    'Lifting will not make you bulky by accident: large muscles take years of deliberate training and eating. A toned look is simply some muscle with less fat over it, and muscle never turns into fat.',
  ),
  note(
    'time to see results',
    'how long to see results; when will i see progress; how fast gain muscle; how long does it take',
    'You will usually feel stronger within 2 to 4 weeks and see a change in 8 to 12, if you train at least twice a week. Your log shows progress sooner than the mirror does.',
  ),
  note(
    'workout length',
    'how long should a workout be; is 20 minutes enough; is 30 minutes enough; short workouts worth it; how many exercises per workout',
    'Most people do well with 30 to 60 minutes and 4 to 8 exercises. Even 15 to 20 minutes works if you keep to a few big movements and do it regularly.',
  ),
  note(
    'exercise order',
    'what order exercises; which first; order matter; compounds first; abs first or last',
    'Do the big, multi-joint lifts first, while you are fresh, then the single-joint work, then core. Heavier goes before lighter.',
  ),
  note(
    'compound and isolation moves',
    'compound exercise; isolation; compound or isolation; multi joint',
    'A compound exercise moves several joints and many muscles at once, like a squat, press or row. An isolation exercise moves one joint, like a curl. Build a workout on compounds and add isolation for what you want more of.',
  ),
  note(
    'training splits',
    'full body or split; best split; which split; push pull legs or upper lower; what is ppl; bro split good',
    'Choose by the days that you have: full body for 2 or 3 days a week, upper/lower for 4, and push, pull, legs for 5 or 6. With the same weekly sets the results are much alike.',
  ),
  note(
    'set formats',
    'what is a superset; supersets; drop set; circuit; emom; amrap; tabata; pyramid sets',
    'A superset is two exercises back to back with no rest between them, and a circuit is several. In a drop set you lower the weight and carry on. EMOM means starting a set every minute on the minute, AMRAP is as many reps or rounds as possible, and Tabata is 8 rounds of 20 seconds on and 10 off.',
  ),
  note(
    'gym notation',
    'what does 3x10 mean; what is a rep; what is a set; what is 1rm; one rep max; what is a pr; 5x5 mean',
    'A rep is one repetition, and a set is a run of reps before you rest, so 3 × 10 is 3 sets of 10 reps. Your 1RM, or one-rep max, is the most that you can lift once, and a PR is a personal record.',
  ),
  note(
    'lifting speed',
    'tempo; how fast reps; slow reps better; time under tension; eccentric; negatives',
    'Lower the weight under control, in about 2 to 3 seconds, and lift it with intent. Going slower than that adds little. Control and a full range matter more than any exact tempo.',
  ),
  note(
    'breathing and bracing',
    'how to breathe when lifting; hold my breath; brace core; bracing; valsalva; engage core',
    'Breathe in as you lower and out as you make the effort. For heavy lifts, take a breath into your belly, brace as if about to be poked in the stomach, and breathe out past the hardest point. Don’t hold your breath if you are pregnant or have high blood pressure.',
  ),
  note(
    'sleep and fatigue',
    'sleep; overtraining; always tired; run down; training too much; burned out; bad night',
    'Aim for 7 to 9 hours of sleep, since that is when you adapt. Falling performance, poor sleep and lasting fatigue are signs of too much training: take a few easy days, and see a doctor if it does not lift.',
  ),
  note(
    'coming back after a break',
    'after a break; missed a week; time off; lose muscle; lose gains; start again; muscle memory; missed workout',
    'A week or two off costs very little, and strength comes back faster than it first came. After a longer break, start 10 to 20% lighter with fewer sets, and build back over 2 to 3 weeks.',
  ),
  note(
    'protein',
    'how much protein; protein shake; whey; protein powder',
    'Most people who lift do well on about 1.6 g of protein per kg of body weight a day (0.7 g per lb), from any food. Shakes are only a convenience. For a diet made for you, or if you have kidney trouble, ask a dietitian or doctor.',
  ),
  note(
    'food and drink',
    'what to eat before after workout; empty stomach; fasted; how many calories; meal plan; diet; macros; carbs; water drink; nutrition',
    'I coach training, not diets. As a rule, have a light meal with some carbohydrate and protein 1 to 3 hours before a workout, eat a normal meal after, and drink to thirst. For calories or a meal plan, ask a registered dietitian.',
  ),
  note(
    'supplements',
    'supplements; creatine; pre workout; bcaa; vitamins',
    'You don’t need supplements to make progress: training, food and sleep do nearly all of it. I don’t advise on products or doses, so ask a doctor or pharmacist before you take one.',
  ),
  note(
    'time of day',
    'morning or evening; best time of day; what time should i train; does time matter; work out at night; before bed',
    'The best time to train is the one that you can keep to. Warm up a little longer early in the morning, and finish hard sessions an hour or two before bed.',
  ),
  note(
    'training in the heat',
    'hot weather; heat; summer; humid; train in the cold; sweat a lot',
    'In the heat, train in the cooler hours, go easier, rest longer and drink to thirst. Stop and cool down if you feel dizzy, sick or confused. In the cold, warm up for longer.',
  ),
  note(
    'motivation',
    'motivation; unmotivated; stay consistent; habit; keep skipping; dont feel like it; give up',
    'Make it small enough that you can’t refuse: two short workouts a week, on fixed days. On a flat day, promise yourself just 10 minutes. Ask me for a 10-minute workout and start there.',
  ),
  note(
    'changing a routine',
    'how often change routine; switch up exercises; same workout every time; muscle confusion; variety',
    'Keep your main lifts for at least 6 to 8 weeks, so that you can measure progress. Change an exercise when it stalls, hurts or bores you. Muscles need more work over time, not surprise.',
  ),
  note(
    'belts, straps and shoes',
    'lifting belt; straps; gloves; knee sleeves; what shoes; barefoot; chalk',
    'None of it is needed to start. Flat, firm shoes help with squats and deadlifts. A belt can help you brace on very heavy sets, and straps help when your grip gives out before your back does.',
  ),
  note(
    'kinds of equipment',
    'free weights or machines; dumbbells or barbell better; bands as good as weights; what equipment to buy; home gym',
    'All of them build strength if the sets are hard and you keep progressing. A barbell loads heaviest, dumbbells are the most versatile, and bands travel best. At home, adjustable dumbbells go furthest.',
  ),
  note(
    'one weaker side',
    'one side weaker; imbalance; left arm stronger than right; uneven muscles; asymmetry',
    'A small difference between sides is normal. Use one-sided exercises, start with the weaker side, and match its reps on the stronger one. If the weakness came on suddenly, see a doctor.',
  ),
  note(
    'pain during exercise',
    'train through pain; good pain bad pain; joints click crack; pain or soreness; should i stop if it hurts; cramp; stitch',
    'Burning, tired muscles are normal, and so is painless clicking. Sharp pain, or pain in a joint, means stop that move and try a lighter load or a shorter range. See a doctor or physiotherapist if it lasts more than a week or two.',
  ),
  note(
    'training with a cold',
    'work out with a cold; sick; runny nose; ill; under the weather',
    'With only a mild head cold, a light workout is usually fine. With a fever, a chest cough or aching all over, rest until you have been better for a day or two, and see a doctor if it does not ease.',
  ),
  note(
    'age',
    'too old to start; older adults lift; over 60; safe at my age; teenager lift; stunt growth',
    'Strength training helps at every age. Start light, learn the movements, and add a little at a time on 2 or 3 days a week. From 65, add balance work. If you have a heart, kidney or metabolic condition, ask your doctor first.',
  ),
  note(
    'exercise in pregnancy',
    'safe to exercise pregnant; pregnancy; lift while pregnant',
    'In a healthy pregnancy, moderate exercise is encouraged, but check with your midwife or doctor first. Keep to a pace at which you can talk, and avoid overheating, fall risks and lying flat on your back after 16 weeks.',
  ),
];
