import { likeliest, type Reader } from '@/coach/reader/gist';
import { type DetailedAct, EDIT_TAGS, TAGS } from '@/coach/reader/labels';
import { REQUESTS } from './encode';
import type { Example } from './examples';

/** How often the reader alone agrees with the labels, a line for each kind of label. */
export function scoresOf(read: Reader, examples: readonly Example[]): string[] {
  const tally = new Map<string, boolean[]>();
  const count = (kind: string, isRight: boolean): void => {
    tally.set(kind, [...(tally.get(kind) ?? []), isRight]);
  };
  for (const { sentence, context, act, detail, tags, roles } of examples) {
    const gist = read(sentence, context ?? 'new');
    count('Acts', likeliest(gist.acts) === act);
    count(`  ${act}`, likeliest(gist.acts) === act);
    if (detail) count(`Details of ${act}`, likeliest(gist.details(act as DetailedAct)) === detail);
    if (!REQUESTS.includes(act)) continue;
    for (const tag of TAGS.filter(one => act === 'edit' || !EDIT_TAGS.some(edit => edit === one))) {
      if (tags.includes(tag)) count('Tags that were found', gist.tag(tag) > 0.5);
      if (gist.tag(tag) > 0.5) count('Found tags that are right', tags.includes(tag));
    }
    roles.forEach((role, word) => {
      if (role !== 'aside') count('Roles of marked words', likeliest(gist.roles(word)) === role);
    });
  }
  return [...tally]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([kind, results]) => {
      const right = results.filter(Boolean).length;
      return `${kind.padEnd(26)} ${((100 * right) / results.length).toFixed(1)}%  ${right}/${results.length}`;
    });
}
