import type { Scheme } from '../brief';
import type { Mark } from '../language/roles';
import { marksOf, mergedScheme, type Sentence } from '../language/sentence';
import type { Row } from '../planning/dose';
import type { Target, Wish } from './edits';

export const REMOVE =
  /\b(remove|drop|delete|ditch|scrap|skip|cut|lose|kill|axe|nix|bin|scratch|omit|exclude|erase|eliminate|forget|toss(?! in)|get rid|without|minus|(can|has to|have to|needs? to|got to|must) go$|can go|(EXERCISE|POSITION) out$|dont need|no need|(take|leave|chuck|throw|pull|strip) (\S+ ){0,5}(out|off|away))\b/;
export const SWAP =
  /\b(swap|replace|switch|sub|substitute|substitution|change|trade|exchange|instead|in place of|rather|prefer|alternative|something (else|different|other)|different|turn|convert|not a fan|not keen|not feeling|boring|bored|rubbish|not so much|meh)\b/;
export const ADD =
  /\b(add|adding|include|including|insert|append|more|extra|also|another|finisher|need|needs|want|like|plus|with|missing|wheres|where are|(throw|chuck|toss|put|stick|squeeze|work|slot|fit|get|sneak|pop|mix) (\S+ ){0,4}(in|on)|tack|finish|end|start|begin|give me)\b/;
const HARDER =
  /\b(harder|tougher|heavier|more (intense|challenging|difficult|advanced|demanding|of a challenge)|too (easy|light|basic|soft|gentle|simple)|(not|isnt) (hard|tough|challenging|intense) enough|(step|ramp|crank|kick|amp|turn|dial|level|spice|beef) (\w+ ){0,2}up|up the (intensity|difficulty|ante)|increase the (intensity|difficulty)|challenge me|push me|barely (broke|felt)|piece of cake|breeze|thats nothing|(nan|gran|granny|grandma|grandmother|toddler|kid|child|baby|dog) (could|can) (do|manage|finish)|in my sleep|walk in the park|childs play|barely a warm up|just a warm up|is that (it|all)|bring it on|more (spice|pain|oomph)|want to suffer|brutal(?<!too brutal)|progress it)\b/;
const EASIER =
  /\b(easier|lighter|gentler|simpler|softer|less (intense|hard|difficult|challenging|brutal|demanding)|too (hard|much|difficult|tough|intense|heavy|advanced|brutal)|(tone|dial|scale|take) (\w+ ){0,2}(down|back)|beginner (friendly|version)|ease (up|off)|go easy|(lower|reduce) the (intensity|difficulty)|kill me|id die|ill die|(bit|too) ambitious|a (bit|lot) much|overkill|over my head|not (that|so) fit|(cant|wont|never|no way i can) (finish|handle|keep up|manage (that|this|it|all)|do all))\b(?! (on|for) (my |the )?(left |right |lower )?(knee|back|shoulder|wrist|elbow|neck|hip|ankle|joint))/;
/** A mark that stands for rows of the plan, or would if the plan had them. */
export type Pointer = { mark: Mark; target: Target };

export type Clause = Sentence & { outline: string; pointers: Pointer[] };

export const schemeIn = (clause: Sentence): Scheme => mergedScheme(marksOf(clause, 'scheme'));

export const wayIn = ({ text }: Sentence): Wish['way'] =>
  EASIER.test(text) ? 'easier' : HARDER.test(text) ? 'harder' : undefined;
export const isInPlan = ({ target }: Pointer): boolean => target.rows.length > 0;

/** Whether the plan holds what the name itself covers, not just something like it. */
export const isReallyIn = ({ target }: Pointer, rows: readonly Row[]): boolean =>
  target.rows.some(row => target.mention?.matches.includes(rows[row].exercise));
