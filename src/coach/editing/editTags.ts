import type { EditTag } from '../reader/labels';
import type { Edit, NumberChange } from './edits';

const FIELD_TAGS = { sets: 'sets', reps: 'reps', seconds: 'reps', restSec: 'rest' } as const;

function tagsOfChange({ field, how, value }: NumberChange): EditTag[] {
  const name = FIELD_TAGS[field];
  if (how === 'to') return [`${name}=`, `${name}+`, `${name}-`];
  return [value > (how === 'by' ? 0 : 1) ? `${name}+` : `${name}-`, `${name}=`];
}

/** The tags that an edit would be an answer to. */
export function tagsOf(edit: Edit): EditTag[] {
  switch (edit.kind) {
    case 'remove':
      return ['remove', 'fewer', 'count='];
    case 'swap':
      return edit.wish.mention
        ? ['swap', 'remove', 'add']
        : ['swap', ...(edit.wish.way ? [edit.wish.way] : [])];
    case 'add':
    case 'section':
      return ['add'];
    case 'move':
    case 'exchange':
    case 'reverse':
      return ['move'];
    case 'numbers':
      return edit.changes.flatMap(tagsOfChange);
    case 'time':
      if (edit.how === 'to') return ['time=', 'shorter', 'longer'];
      return [edit.value > (edit.how === 'by' ? 0 : 1) ? 'longer' : 'shorter', 'time='];
    case 'count':
      return edit.how === 'to'
        ? ['count=', 'fewer', 'add', 'remove']
        : edit.value > 0
          ? ['add']
          : ['fewer', 'remove'];
    case 'effort':
      return [edit.way];
    case 'deload':
      return ['deload', 'easier'];
    case 'format':
      return ['rest-', 'rest=', 'move', 'harder', 'shorter'];
    case 'goal':
      return ['add', 'harder', 'longer', 'reps+', 'reps-', 'rest+', 'rest-'];
  }
}

/** One wording is often heard as several of these, and means only one. */
export const RIVALS: readonly EditTag[][] = [
  ['easier', 'harder'],
  ['shorter', 'longer', 'time='],
  ['sets+', 'sets-', 'sets='],
  ['reps+', 'reps-', 'reps='],
  ['rest+', 'rest-', 'rest='],
  ['fewer', 'count=', 'sets-'],
];
