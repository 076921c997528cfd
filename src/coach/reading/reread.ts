import type { Mark } from '../language/roles';
import { marksOf, type Sentence } from '../language/sentence';
import { LONGEST_REST_MINUTES } from './readMinutes';
import { type Gist, LIKELY, roleOdds } from '../reader/gist';
import { limitsImplied, wishesImplied } from './implied';
import { withRoleHeard } from './heardRoles';
import { withOthersLimits } from './otherPeople';

/** Of several spans of time, those that are not the workout's length go. A bare number may be the length too. */
function withLengthHeard(sentence: Sentence, gist: Gist): Mark[] {
  const { words, marks } = sentence;
  const times = marksOf(sentence, 'minutes');
  const isLength = (mark: Mark): boolean => roleOdds(mark, gist).length > LIKELY;
  const bare = words.flatMap((word, start): Mark[] =>
    /^\d\d?$/.test(word) && Number(word) >= 5 && !marks.some(mark => mark.start <= start && start < mark.end)
      ? [
          {
            kind: 'minutes',
            minutes: Number(word),
            start,
            end: start + 1,
            role: 'wanted',
            before: '',
            after: '',
          },
        ]
      : [],
  );
  const lengths = times.some(isLength) ? [] : bare.filter(isLength);
  const hasLength = lengths.length > 0 || times.some(isLength);
  // Parts of the workout have their own times: a warm-up, or "an hour: 40 lifting, 20 cardio".
  const [whole = 0, ...parts] = times.map(({ minutes }) => minutes);
  const hasParts =
    marksOf(sentence, 'section').length > 0 || parts.reduce((sum, part) => sum + part, 0) === whole;
  const isIdle = (mark: Mark): boolean =>
    mark.kind === 'minutes' && !hasParts && roleOdds(mark, gist).aside > (hasLength ? LIKELY : 0.99);
  const asRest = (mark: Mark): Mark =>
    mark.kind === 'minutes' &&
    mark.minutes <= LONGEST_REST_MINUTES &&
    (/\brests\b/.test(mark.before) || (!isLength(mark) && /\bbetween (the )?sets\b/.test(sentence.text)))
      ? { ...mark, kind: 'scheme', scheme: { restSec: 60 * mark.minutes } }
      : mark;
  return [...marks.map(asRest).filter(mark => !isIdle(mark)), ...lengths].sort(
    (first, second) => first.start - second.start,
  );
}

/** An edit is read clause by clause, and "my dumbbells are tiny" or "I'm in the park" would each change the gear. */
function withoutGearAsides(sentence: Sentence): Mark[] {
  const isTalkedAbout = (mark: Mark): boolean =>
    /\bmy$/.test(mark.before) && /^(is|are) (?!all\b)/.test(mark.after);
  const gear = marksOf(sentence, 'gear', 'wanted');
  return sentence.marks.filter(mark =>
    mark.kind === 'bare'
      ? gear.length === 0
      : !(mark.kind === 'gear' && mark.role === 'wanted' && isTalkedAbout(mark)),
  );
}

/** In "I run 3 times a week and want 2 lifting days" the first count, and its sport, are only a habit. */
function withoutHabits(sentence: Sentence): Sentence {
  const [first, second] = marksOf(sentence, 'days');
  const habit =
    second &&
    /\bi (already |also |currently )?(run|play|do|swim|cycle|walk|ride|climb|go to)\b( \S+){0,3}$/.exec(
      sentence.words.slice(0, first.start).join(' '),
    );
  if (!habit) return sentence;
  const from = first.start - habit[0].split(' ').length;
  return { ...sentence, marks: sentence.marks.filter(mark => mark.start < from || mark.start > first.start) };
}

/** A request with what the reader heard in it. What is only implied becomes a mark of no words, at the end. */
export function reread(sentence: Sentence, gist: Gist, isEdit: boolean): Sentence {
  const request = isEdit ? sentence : withoutHabits(sentence);
  const marks = (isEdit ? withoutGearAsides(sentence) : withLengthHeard(request, gist)).flatMap(mark =>
    withRoleHeard(mark, sentence, gist, isEdit),
  );
  const heard = { ...sentence, marks };
  const { length } = sentence.words;
  const implied = [
    ...limitsImplied(heard, gist),
    ...(isEdit || request !== sentence ? [] : wishesImplied(heard, gist)),
  ].map((meaning): Mark => ({
    role: 'wanted',
    ...meaning,
    start: length,
    end: length,
    before: '',
    after: '',
  }));
  // What the reader implies of a joint that is named is the same limit, and belongs to the same person.
  const isSaid = (guess: Mark): boolean =>
    guess.kind === 'complaint' &&
    marks.some(mark => mark.role === 'hurting' && 'joint' in mark && mark.joint === guess.joint);
  return {
    ...sentence,
    marks: [...withOthersLimits(marks, sentence), ...implied.filter(mark => !isSaid(mark))],
  };
}
