import type { Joint } from '@/catalog/tags';
import type { Focus } from '../brief';
import type { Mark } from '../language/roles';
import { type MarkOf, marksOf, onlyListIn, type Sentence } from '../language/sentence';
import { unique, without } from '../lists';
import { AREAS } from '../planning/areas';
import { asksToStretch, troubledJoint } from './readLimits';
import { stretchesAreAddedOn } from './readSections';

const AROUND_JOINT: Partial<Record<Joint, Focus[]>> = {
  knee: ['legs'],
  wrist: ['forearms'],
  elbow: ['arms'],
  ankle: ['calves'],
};
export function readFocus(sentence: Sentence): { focus: Focus[]; skipped: Focus[]; stretches: boolean } {
  const all = marksOf(sentence, 'body');
  // In "my legs get enough already, upper body" the legs are only talked about.
  const isTalkedAbout = (mark: Mark): boolean =>
    /\bmy$/.test(mark.before) &&
    /^(get|got|are|is|have|has|had|were)\b/.test(mark.after) &&
    !/\b(lag|weak|small|tiny|skinny|need)/.test(mark.after);
  const asksPlainly = all.some(mark => mark.role === 'wanted' && mark.focus && !isTalkedAbout(mark));
  const only = onlyListIn(
    all.filter(mark => mark.role === 'wanted' && mark.focus),
    sentence,
  );
  const isLeftOut = (mark: MarkOf<'body'>): boolean =>
    (asksPlainly && isTalkedAbout(mark)) ||
    (/\bmy$/.test(mark.before) && !mark.joint && only.length > 0 && !only.includes(mark));
  const marks = all.filter(mark => !(mark.role === 'wanted' && isLeftOut(mark)));
  const areasOf = (mark: MarkOf<'body'>): Focus[] =>
    mark.focus ? [mark.focus] : (AROUND_JOINT[mark.joint ?? 'knee'] ?? []);
  const isTrained = (mark: MarkOf<'body'>): boolean =>
    mark.role === 'wanted' &&
    (mark.focus
      ? !troubledJoint(mark, sentence)
      : /\b(strengthen\w*|stronger|rehab|prehab|mobility|stretch\w*)\b/.test(sentence.text) &&
        marks.every(other => !other.focus || other.focus === 'mobility'));
  // "Not just abs" and "don't skip legs" ask for the whole body, where the rest is left open.
  const isReminder = (mark: Mark): boolean =>
    /\b(not (just|only)|(dont|never|no|without) (skip|forget|neglect)\w*)\b/.test(mark.before);
  const wanted = unique(
    marks
      .filter(isTrained)
      .flatMap(mark =>
        isReminder(mark) && (/^not/.test(mark.before) || marks.some(other => other.focus === 'fullBody'))
          ? (['fullBody'] as Focus[])
          : areasOf(mark),
      ),
  );
  const rolls =
    marksOf(sentence, 'gear', 'wanted').some(mark => mark.gear.join() === 'roller') &&
    !stretchesAreAddedOn(sentence);
  const alsoLifts =
    wanted.join() === 'cardio' &&
    /\b(lifting|weights|strength|resistance) (\S+ ){0,3}cardio|cardio (and|then|plus) (some )?(lifting|weights|strength)/.test(
      sentence.text,
    ) &&
    !/\b(no|without) (lifting|weights)/.test(sentence.text);
  const trained: Focus[] = alsoLifts ? ['fullBody', 'cardio'] : without(wanted, ['mobility']);
  // Sciatica, with no area asked for, is the area.
  const complaints = marksOf(sentence, 'complaint').filter(
    mark => mark.end > mark.start && mark.joint === 'lowBack' && mark.role !== 'fine',
  );
  const asksForRelief =
    complaints.length > 0 && /\b(exercises|stretches|relief|relieve|ease|help)\b/.test(sentence.text);
  const ailing = marks.filter(mark => mark.role === 'stiff' || mark.role === 'hurting');
  const purposes = marksOf(sentence, 'purpose', 'wanted', 'occasion', 'elsewhen');
  const isForRelief =
    asksForRelief ||
    ailing.some(mark => mark.role === 'stiff' || /\b(for|help|relieve|ease|fix)\b/.test(mark.before));
  const stretches =
    rolls ||
    (wanted.includes('mobility') && !stretchesAreAddedOn(sentence)) ||
    (trained.length === 0 &&
      (isForRelief ||
        (purposes.some(mark => mark.stretch) &&
          !/\b(workout|train\w*|mov(e|ing)|fit|strong\w*|weight|muscle)\b/.test(sentence.text))));

  const relieved =
    stretches || asksToStretch(sentence)
      ? [
          ...ailing,
          ...marks.filter(
            mark => mark.role === 'occasion' || (mark.role === 'elsewhen' && trained.length === 0),
          ),
        ].flatMap(areasOf)
      : [];
  const named = unique<Focus>([
    ...trained,
    ...relieved,
    ...(stretches && asksForRelief ? (['lowerBack', 'hips'] as const) : []),
  ]);
  const isTired = /\b(spent|done in|fried|toast|cooked|dead|smoked|doms|yesterdays?)\b/.test(sentence.text);
  // A sore joint is spared, and a sore or just-trained muscle is rested.
  const rested = marks.filter(
    mark =>
      mark.role === 'refused' ||
      mark.role === 'elsewhen' ||
      (mark.role === 'hurting' && (!mark.joint || isTired)),
  );
  return {
    focus:
      named.length > 0
        ? named
        : unique(
            purposes
              .filter(mark => stretches || (mark.role !== 'elsewhen' && !mark.stretch))
              .flatMap(mark => mark.focus),
          ),
    skipped: without(unique(rested.flatMap(mark => mark.focus ?? [])), [
      ...named,
      'fullBody',
      'posture',
      'balance',
    ]).filter(area => !named.some(wantedArea => AREAS[wantedArea].categories.join() === area)),
    stretches,
  };
}
