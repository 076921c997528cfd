import type { Scheme } from '../brief';
import type { Mark } from '../language/roles';
import { marksOf, outlineOf, type Sentence } from '../language/sentence';
import type { Row } from '../planning/dose';
import { readGoal } from '../reading/readBrief';
import { troubledJoint } from '../reading/readLimits';
import { clausesOf } from './clauses';
import type { Edit, Place, Target, Wish } from './edits';
import { readNumberChanges, readTimeEdit } from './readNumbers';
import { joinTargets, targetOf } from './targets';

const REMOVE = /\b(remove|drop|delete|ditch|scrap|skip|cut|lose|kill|axe|nix|bin|scratch|omit|exclude|erase|eliminate|forget|toss(?! in)|get rid|without|minus|can go|(EXERCISE|POSITION) out$|dont need|no need|(take|leave|chuck|throw|pull|strip) (\S+ ){0,5}(out|off|away))\b/;
const SWAP = /\b(swap|replace|switch|sub|substitute|substitution|change|trade|exchange|instead|in place of|rather|prefer|alternative|something (else|different|other)|different|turn|convert|not a fan|not keen|not feeling|boring|bored|rubbish|not so much|meh)\b/;
const ADD = /\b(add|adding|include|including|insert|append|more|extra|also|another|finisher|need|needs|want|like|plus|with|missing|wheres|where are|(throw|chuck|toss|put|stick|squeeze|work|slot|fit|get|sneak|pop|mix) (\S+ ){0,4}(in|on)|tack|finish|end|start|begin|give me)\b/;
const HARDER = /\b(harder|tougher|heavier|more (intense|challenging|difficult|advanced|demanding|of a challenge)|too (easy|light|basic|soft|gentle|simple)|(not|isnt) (hard|tough|challenging|intense) enough|(step|ramp|crank|kick|amp|turn|dial|level|spice|beef) (\w+ ){0,2}up|up the (intensity|difficulty|ante)|increase the (intensity|difficulty)|challenge me|push me|barely (broke|felt)|piece of cake|breeze|thats nothing|(nan|gran|granny|grandma|grandmother|toddler|kid|child|baby|dog) (could|can) (do|manage|finish)|in my sleep|walk in the park|childs play|barely a warm up|just a warm up|is that (it|all)|bring it on|more (spice|pain|oomph)|want to suffer|brutal(?<!too brutal)|progress it)\b/;
const EASIER = /\b(easier|lighter|gentler|simpler|softer|less (intense|hard|difficult|challenging|brutal|demanding)|too (hard|much|difficult|tough|intense|heavy|advanced|brutal)|(tone|dial|scale|take) (\w+ ){0,2}(down|back)|beginner (friendly|version)|ease (up|off)|go easy|(lower|reduce) the (intensity|difficulty)|kill me|id die|ill die|(bit|too) ambitious|a (bit|lot) much|overkill|over my head|not (that|so) fit|(cant|wont|never|no way i can) (finish|handle|keep up|manage (that|this|it|all)|do all))\b(?! (on|for) (my |the )?(left |right |lower )?(knee|back|shoulder|wrist|elbow|neck|hip|ankle|joint))/;
const DELOAD = /\b(deload\w*|de load|recovery week|back off week|light week|easy week|taper)\b/;

type Clause = Sentence & { outline: string; pointers: { mark: Mark; target: Target }[] };

const schemeIn = (clause: Sentence): Scheme => marksOf(clause, 'scheme').reduce((all, mark) => ({ ...all, ...mark.scheme }), {});
const wayIn = ({ text }: Sentence): Wish['way'] => (EASIER.test(text) ? 'easier' : HARDER.test(text) ? 'harder' : undefined);
const isInPlan = ({ target }: Clause['pointers'][number]): boolean => target.rows.length > 0;

function wishOf(mark: Mark | undefined): Wish {
  if (mark?.kind === 'exercise') return { mention: mark.mention };
  return mark?.kind === 'body' ? { focus: mark.focus } : {};
}

function placeIn(clause: Clause, moved: Mark): Place | undefined {
  const outline = clause.outline.replace(/\b(not|instead of|rather than) .*/, '');
  const anchor = clause.pointers.find(({ mark }) => mark !== moved && /\b(before|after|ahead of|following)\b/.test(mark.before));
  if (anchor) return { at: /\b(before|ahead)\b/.test(anchor.mark.before) ? 'before' : 'after', target: anchor.target };
  const position = marksOf(clause, 'position').find(mark => mark !== moved)?.rows[0] ?? ['first', 'second', 'third', 'fourth', 'fifth'].findIndex((word, index) => index > 0 && clause.outline.split(' ').includes(word));
  if (/\b(first|start|begin|beginning|top|front|open|lead|kick off)\b/.test(outline) || position === 0) return { at: 'start' };
  if (/\b(last|end|finish|finisher|bottom|close)\b/.test(outline) || marksOf(clause, 'position').some(mark => mark !== moved && mark.rows[0] === -1)) return { at: 'end' };
  return position > 0 ? { at: 'row', row: position } : undefined;
}

function readSwap(clause: Clause, rows: readonly Row[]): Edit[] | undefined {
  const { pointers, outline } = clause;
  const gear = marksOf(clause, 'gear', 'wanted').filter(mark => !pointers.some(pointer => pointer.mark === mark));
  const isUnwelcome = pointers.some(({ mark }) => mark.kind !== 'body' && mark.kind !== 'section' && (mark.role === 'refused' || mark.role === 'hurting')) && !REMOVE.test(outline);
  const asksForVersion = gear.length > 0 && pointers.some(isInPlan) && !/\b(add|include)\b/.test(outline);
  if (pointers.length === 0 || !(SWAP.test(outline) || isUnwelcome || asksForVersion)) return undefined;

  const pivot = pointers.findIndex(({ mark }, index) => index > 0 && /\b(for|with|to|into|of|than|over|do|use|give me|put in)\b/.test(mark.before));
  if (pivot < 0 && pointers.length === 2 && pointers.every(isInPlan) && /\b(swap|switch|flip)\b/.test(outline) && !/\b(for|with|out|something|different|other)\b/.test(outline)) {
    return [{ kind: 'exchange', first: pointers[0].target, second: pointers[1].target }];
  }
  // "Front squats instead" names only what comes in; what goes is the move like it.
  const [only] = pointers;
  if (pointers.length === 1 && /(?<!of )EXERCISE instead(?! of)|\b(to|use|prefer) EXERCISE/.test(outline) && !only.target.rows.some(row => only.target.mention?.matches.includes(rows[row].exercise))) {
    return isInPlan(only) ? [{ kind: 'swap', target: { rows: only.target.rows.slice(0, 1), label: only.target.label }, wish: wishOf(only.mark), scheme: schemeIn(clause) }] : undefined;
  }
  let [outgoing, incoming] = pivot < 0 ? [pointers, []] : [pointers.slice(0, pivot), pointers.slice(pivot)];
  // "Sub A for B" and "swap B for A" both take out whichever is in the plan.
  const isExactlyIn = (side: typeof pointers): boolean => side.some(pointer => isInPlan(pointer) && pointer.mark.kind !== 'body');
  const namesNewFirst = /\b(instead of|than|in place of|over)\b/.test(incoming[0]?.mark.before ?? '') || (/\b(sub|substitute|swap in)\b(?! out)/.test(outline) && /\bfor\b/.test(incoming[0]?.mark.before ?? '') && isExactlyIn(incoming));
  if (incoming.length > 0 && (namesNewFirst || (!outgoing.some(isInPlan) && isExactlyIn(incoming)))) [outgoing, incoming] = [incoming, outgoing];
  const wish = (index: number): Wish => ({ ...wishOf((incoming[index] ?? incoming.at(-1))?.mark), gear: gear.length > 0 ? gear.flatMap(mark => mark.gear) : undefined, way: wayIn(clause) });
  return outgoing.map(({ target }, index) => ({ kind: 'swap', target, wish: wish(index), scheme: schemeIn(clause) }));
}

function readAdd(clause: Clause): Edit[] | undefined {
  const wanted = clause.pointers.filter(({ mark }) => mark.role === 'wanted' && mark.kind !== 'position' && !/\b(before|after)\b/.test(mark.before));
  const count = marksOf(clause, 'count').at(0)?.count ?? Number(/\b([1-5]) (more |extra )?(BODY|EXERCISE)/.exec(clause.outline)?.[1] ?? NaN);
  const minutes = marksOf(clause, 'minutes').at(0)?.minutes;
  if (!ADD.test(clause.outline) && !(wanted.length > 0 && wanted.every(pointer => !isInPlan(pointer)))) return undefined;
  return wanted.length === 0
    ? undefined
    : wanted.map(({ mark }): Edit => {
        if (mark.kind === 'section') return { kind: 'section', section: mark.section, minutes: minutes ?? 3 };
        const isOne = mark.kind === 'exercise' || wanted.length > 1 || /\b(a|an|one|another|something)\b/.test(mark.before) && !/\b(bit|little|few|couple)\b/.test(mark.before);
        return { kind: 'add', wish: wishOf(mark), count: count || (isOne ? 1 : 2), scheme: schemeIn(clause), place: placeIn(clause, mark), minutes };
      });
}

function readMove(clause: Clause): Edit[] | undefined {
  if (/\b(reverse|flip|invert) (the )?(order|it)\b|\bbackwards\b/.test(clause.text)) return [{ kind: 'reverse' }];
  const moved = clause.pointers.find(({ mark }) => mark.role === 'wanted' || mark.role === 'fine');
  const place = moved && isInPlan(moved) && !/\b(add|include|more|another|some)\b/.test(clause.outline) && !REMOVE.test(clause.outline) && placeIn(clause, moved.mark);
  return place && /\b(move|put|do|start|begin|finish|end|open|lead|shift|bump|should|want|go|goes|make|bring|save|leave|have)\b|^(the )?(EXERCISE|BODY) (first|last|before|after|at the|to the)/.test(clause.outline) ? [{ kind: 'move', target: moved.target, place }] : undefined;
}

function readNumbers(clause: Clause, rows: readonly Row[]): Edit[] | undefined {
  const changes = readNumberChanges(clause);
  const named = clause.pointers.filter(({ mark }) => mark.kind === 'exercise');
  const bringsNewMove = named.some(({ target }) => !target.rows.some(row => target.mention?.matches.includes(rows[row].exercise))) && /\b(add|include|throw|chuck|put|finish|end|swap|replace|instead|switch|sub|stick|tack)\b/.test(clause.outline) && !/\b(sets?|SCHEME) (to|on|onto) (the |my )?(EXERCISE|POSITION)/.test(clause.outline);
  if (changes.length === 0 || bringsNewMove || (named.length > 1 && SWAP.test(clause.outline) && /EXERCISE (for|with|to) (SCHEME (of )?)?(an? )?EXERCISE/.test(clause.outline))) return undefined;
  return [{ kind: 'numbers', target: joinTargets(clause.pointers.map(({ target }) => target)), changes, eachSide: /\b(each|per|a) (side|leg|arm)\b/.test(clause.text) }];
}

function readRemove(clause: Clause): Edit[] | undefined {
  const isRefused = clause.pointers.some(({ mark }) => mark.role === 'refused' && (mark.kind === 'body' || mark.kind === 'section'));
  const takesOut = (REMOVE.test(clause.outline) || isRefused) && !/\b(swap|replace|switch|sub|substitute|trade|instead|for (something|an?|EXERCISE))\b/.test(clause.outline) && !/\bMINUTES\b/.test(clause.outline);
  if (/\b(less|fewer|too much|too many) BODY/.test(clause.outline)) return clause.pointers.map(({ target }) => ({ kind: 'remove', target: { ...target, rows: target.rows.slice(-1) } }));
  return takesOut && clause.pointers.length > 0 ? clause.pointers.map(({ target }) => ({ kind: 'remove', target })) : undefined;
}

/** "Just the first three" removes all the others. */
function readKeep(clause: Clause, rows: readonly Row[]): Edit[] | undefined {
  const kept = clause.marks.flatMap(mark => (mark.kind === 'position' || mark.kind === 'exercise' ? (targetOf(mark, clause, rows)?.rows ?? []) : []));
  const isOnly = /\b(keep (only|just)|(only|just) (keep|do|want|give me)|everything (but|except))\b|^(just|only) (the )?(POSITION|EXERCISE)( and (the )?(POSITION|EXERCISE))*$|\bkeep\b.*\bonly$/.test(clause.outline) && !/SCHEME|\b(swap|replace|change)\b/.test(clause.outline);
  return isOnly && kept.length > 0 ? [{ kind: 'remove', target: { label: 'other exercises', rows: rows.map((_, index) => index).filter(index => !kept.includes(index)) } }] : undefined;
}

function readCount({ outline, ...clause }: Clause): Edit[] | undefined {
  const count = marksOf(clause, 'count').at(-1)?.count;
  const bare = /^(?:(?:just|only|make it|maybe|actually) )*([1-9])(?: (?:is|are|would be|will do|will be) ?(?:plenty|enough|fine)?| max| tops| please)?(?: actually| thanks)?$/.exec(clause.text);
  if (bare) return [{ kind: 'count', how: 'to', value: Number(bare[1]) }];
  if (clause.pointers.length > 0 || (count === undefined && !/\b(exercises?|moves?|movements?)\b|\badd (one|something|another)\b|\b(one|2) (more|less|fewer|extra)$/.test(outline))) return undefined;
  const takesAway = /\b(fewer|less|too many|remove|drop|cut|lose|take)\b/.test(clause.text);
  const adds = /\b(add|more|another|extra|throw in)\b/.test(clause.text);
  if (count !== undefined && (/\b(to|only|just|max|make it)\b(?! (it|this|the|my|PLAN))/.test(outline) || !(takesAway || adds))) return [{ kind: 'count', how: 'to', value: count }];
  return takesAway || adds ? [{ kind: 'count', how: 'by', value: (takesAway ? -1 : 1) * (count ?? (/\b(exercises|moves|movements|2)\b/.test(outline) ? 2 : 1)) }] : undefined;
}

function readEffort(clause: Clause): Edit[] | undefined {
  if (DELOAD.test(clause.text)) return [{ kind: 'deload' }];
  const effort = marksOf(clause, 'effort', 'wanted').at(-1)?.effort;
  const level = marksOf(clause, 'level', 'wanted').at(-1)?.level;
  const goal = readGoal(clause);
  const way = wayIn(clause) ?? (effort === 'hard' || level === 3 ? 'harder' : effort === 'gentle' || level === 1 ? 'easier' : undefined);
  if (goal && goal !== 'general' && !wayIn(clause)) return [{ kind: 'goal', goal }];
  return way && [{ kind: 'effort', way, target: joinTargets(clause.pointers.filter(isInPlan).map(({ target }) => target)) }];
}

function readTime(clause: Clause): Edit[] | undefined {
  const edit = readTimeEdit(clause);
  if (!edit) return undefined;
  const target = joinTargets(clause.pointers.filter(({ mark }) => mark.kind === 'exercise' || mark.kind === 'position').map(pointer => pointer.target));
  if (!target || edit.kind !== 'time') return [edit];
  // "Make the plank longer" is about that row.
  return [{ kind: 'numbers', target, changes: [{ field: 'seconds', how: edit.how, value: edit.how === 'times' ? edit.value : 60 * edit.value }], eachSide: false }];
}

const isNotWholePlan = (reader: (clause: Clause) => Edit[] | undefined) => (clause: Clause) => (/\b(make|cut|trim|shorten|keep|extend)\b.*\bMINUTES\b/.test(clause.outline) ? undefined : reader(clause));

/** Earlier readers take a clause first; effort and time may also share one: "harder and shorter". */
const READERS: readonly ((clause: Clause, rows: readonly Row[]) => Edit[] | undefined)[] = [readKeep, readNumbers, readRemove, readSwap, readMove, (clause: Clause) => (wayIn(clause) ? undefined : isNotWholePlan(readAdd)(clause)), readCount];

export type EditReading = {
  edits: Edit[];
  /** The clauses that name no row, and so may set limits for the whole plan. */
  general: Sentence[];
};

export function readEdits(sentence: Sentence, rows: readonly Row[]): EditReading {
  const clauses = clausesOf(sentence).map((clause): Clause => {
    const isLimit = (mark: Mark): boolean => mark.kind === 'body' && (troubledJoint(mark, sentence) !== undefined || mark.role === 'fine' || mark.role === 'elsewhen' || /^(day|workout|session|routine|plan)\b/.test(mark.after) && /\b(the|this|that|my)$/.test(mark.before));
    const pointers = clause.marks.flatMap(mark => {
      const target = isLimit(mark) || /\b(keep|leave|love|liked?)( the| my)?$/.test(mark.before) && !/\bid like|would like|dont like/.test(mark.before) && !/^(out|off|to|for last|at)\b/.test(mark.after) ? undefined : targetOf(mark, clause, rows);
      return target ? [{ mark, target }] : [];
    });
    return { ...clause, outline: outlineOf(clause), pointers };
  });
  const edits = clauses.flatMap(clause => {
    for (const read of READERS) {
      const found = read(clause, rows);
      if (found) return found;
    }
    return [...(readEffort(clause) ?? []), ...(readTime(clause) ?? [])];
  });
  // "Short on time, scrap the dips" gives its reason and its remedy; only the remedy is an edit.
  const isVague = (edit: Edit): boolean => (edit.kind === 'time' && edit.how === 'times' && !/\b(shorter|shorten|longer|half|halve|double|quicker)\b/.test(sentence.text)) || (edit.kind === 'effort' && !/\b(harder|easier|lighter|tougher|gentler|more|less|up|down)\b/.test(sentence.text));
  const once = edits.filter((edit, index) => edits.findIndex(other => JSON.stringify({ ...other, wish: 0 }) === JSON.stringify({ ...edit, wish: 0 }) && (!('wish' in edit) || other === edit)) === index);
  const exact = once.filter(edit => !isVague(edit) && !(edit.kind === 'time' && edit.how === 'times' && once.some(other => other.kind === 'time' && other.how !== 'times')));
  return { edits: exact.length > 0 ? exact : once, general: clauses.filter(clause => !clause.pointers.some(({ mark }) => mark.kind === 'exercise' || mark.kind === 'position')) };
}
