/** Chat spellings, gym shorthand and verb forms, and the words that the reader knows them by. */
export const SHORTHAND: ReadonlyMap<string, string> = new Map(
  Object.entries({
    u: 'you', ur: 'your', pls: 'please', plz: 'please', gimme: 'give me', wanna: 'want to', gonna: 'going to', gotta: 'got to',
    thx: 'thanks', ty: 'thanks', cannot: 'cant', wout: 'without', abt: 'about', b4: 'before', tmrw: 'tomorrow', tmr: 'tomorrow', yday: 'yesterday',
    shud: 'should', wat: 'what', wot: 'what', thru: 'through', tryna: 'trying to', dunno: 'dont know', idk: 'i dont know', achey: 'achy', rn: 'right now', nite: 'night', tonite: 'tonight', breather: 'rest', breathers: 'rests', carpet: 'floor', rug: 'floor', grass: 'ground', lemme: 'let me', bout: 'about', diff: 'difference', alt: 'alternative', tecnique: 'technique', wut: 'what', hw: 'how', n: 'and', nd: 'and', versus: 'vs', bc: 'because', cuz: 'because', coz: 'because', cos: 'because', tho: 'though',
    wrkout: 'workout', wkout: 'workout', wod: 'conditioning workout', sesh: 'session', smth: 'something', sth: 'something', exs: 'exercises',
    min: 'minutes', mins: 'minutes', mn: 'minutes', mns: 'minutes', minute: 'minutes', minuts: 'minutes', mints: 'minutes', minutos: 'minutes', minuets: 'minutes',
    hr: 'hours', hrs: 'hours', hour: 'hours', sec: 'seconds', secs: 'seconds', yrs: 'years', yr: 'years', wk: 'week', wks: 'weeks',
    repetitions: 'reps', lbs: 'lb', pounds: 'lb', kgs: 'kg', kilos: 'kg', kilograms: 'kg', cals: 'calories', kcal: 'calories', cal: 'calories', calorie: 'calories',
    squatting: 'squat', squatted: 'squat', benching: 'bench press', benched: 'bench press', deadlifting: 'deadlift', deadlifted: 'deadlift', deads: 'deadlifts',
    pressed: 'press', curling: 'curl', curled: 'curl', lunging: 'lunge', planking: 'plank', rowed: 'row', dipping: 'dip', hinging: 'hinge',
    goblets: 'goblet squats', bulgarians: 'bulgarian split squats', hammers: 'hammer curls', laterals: 'lateral raises', romanians: 'romanian deadlifts',
    nordics: 'nordic curls', arnolds: 'arnold presses', pistols: 'pistol squats', skulls: 'skull crushers', skullies: 'skull crushers', chins: 'chin ups',
    dumbell: 'dumbbell', dumbells: 'dumbbells', kettleball: 'kettlebell', kettleballs: 'kettlebells', quadriceps: 'quads',
    cheast: 'chest', chets: 'chest', lges: 'legs', lgs: 'legs', legz: 'legs', abz: 'abs', bak: 'back', bakc: 'back', bck: 'back', nees: 'knees', nee: 'knee', kness: 'knees', gluts: 'glutes', gloots: 'glutes', rists: 'wrists', rist: 'wrist',
    excersize: 'exercise', excersizes: 'exercises', excersise: 'exercise', excersises: 'exercises',
  }),
);

/** Words that the reader's own patterns look for. With the vocabulary, they are what a typo is corrected to. */
export const CUE_WORDS: readonly string[] = `
  workout workouts session routine program programme exercise exercises minutes seconds hours sets reps rest
  swap replace substitute switch change remove delete instead alternative shorter longer harder easier different another deload
  without except avoid only just nothing something please with what where when should would could difference between
  form technique proper properly breathe breathing muscles weight heaviest yesterday today tomorrow first second third last
  pain painful hurts hurting sore injury injured swollen dizzy numb tingling surgery doctor friendly tight stiff
  fifteen twenty thirty forty fifty sixty ninety half quarter quick give make need want have thanks`
  .trim()
  .split(/\s+/);

/** Real words that the dictionary lacks and that must not be corrected to something near. */
export const JARGON: readonly string[] = `
  dont cant wont isnt arent didnt doesnt wasnt havent hasnt shouldnt couldnt wouldnt whats thats theres hows wheres youre theyre lets ive
  shouldve couldve wouldve mustve mightve itll thatll youve weve theyve youll youd theyd shes whos werent hadnt aint neednt whatre whatd
  lmao bloke mins loads tbh imo ngl reckon uni telly footy lorry gotta innit cuppa brekkie arvo bruv glam vibes
  tren trenbolone sarm sarms clen clenbuterol dbol anavar winstrol ozempic creatine doms rhabdo physio rehab prehab deload carbs macros keto whey
  tingly woozy achy wonky dodgy niggle niggly janky tweaky crunchy clicky valgus lockout unrack spotter midfoot lumbar
  yeah yep nope okay hiya lol gonna kinda sorta ish app online email laptop python javascript weights reps meds advil`
  .trim()
  .split(/\s+/);
