import { readFileSync } from 'node:fs';
import { EQUIPMENT, type Equipment } from '@/training/equipment';
import { MESSAGE_LENGTH } from '@/training/limits';
import { DEFAULT_SETTINGS } from '@/training/records';
import { runCommand } from '../command';
import { importBackup, readBatch, turnsSchema } from './batch';
import { converse } from './conversation';
import { COACH_FLAGS, COACH_FLAGS_HELP, withCoach } from './openCoach';
import { replyText } from './printReply';

const HELP = `Ask the coach from a terminal. Several messages are sent in order, as one chat.

  npm run coach -- "30-minute leg day, easy on knees" ["make it harder" ...] [options]
  npm run -s coach -- --batch FILE [options]

  --equipment LIST      Comma-separated, or "all": ${EQUIPMENT.join(', ')}.
                        Default: bodyweight, or the backup's own.
  --backup FILE         Start from the plans, history and chat of an exported backup.
  --batch FILE          One {id, backup, turns} a line; prints one {id, replies} a line.
${COACH_FLAGS_HELP}`;

function equipmentIn(lists: readonly string[]): Equipment[] {
  const plain = (name: string): string => name.toLowerCase().replace(/[^a-z]|stretch/g, '');
  return lists
    .flatMap(list => list.split(','))
    .filter(plain)
    .flatMap(name => {
      const kinds = EQUIPMENT.filter(kind => plain(name) === 'all' || plain(kind) === plain(name));
      if (kinds.length === 0)
        throw new Error(`Unknown equipment "${name.trim()}". Choose from: ${EQUIPMENT.join(', ')}.`);
      return kinds;
    });
}

const OPTIONS = {
  ...COACH_FLAGS,
  equipment: { type: 'string', multiple: true },
  backup: { type: 'string' },
  batch: { type: 'string' },
} as const;

runCommand(HELP, OPTIONS, async ({ values, positionals }) => {
  if (values.batch !== undefined) {
    const requests = readBatch(values.batch);
    return withCoach(values, async coach => {
      for (const { id, backup, turns } of requests)
        console.log(JSON.stringify({ id, replies: await converse(coach, backup, turns) }));
    });
  }
  const turns = turnsSchema.safeParse(positionals).data;
  if (!turns)
    throw new Error(
      `Give a message of ${MESSAGE_LENGTH.min} to ${MESSAGE_LENGTH.max} characters, in quotes. See --help.`,
    );
  const data =
    values.backup === undefined
      ? { settings: DEFAULT_SETTINGS, plans: [], sessions: [], chat: [] }
      : importBackup(readFileSync(values.backup, 'utf8'), values.backup);
  const equipment = equipmentIn(values.equipment ?? []);
  const settings = equipment.length > 0 ? { ...data.settings, equipment } : data.settings;
  return withCoach(values, async coach => {
    const replies = await converse(coach, { ...data, settings }, turns);
    console.log(
      replies
        .map((reply, index) => (turns.length > 1 ? `> ${turns[index]}\n` : '') + replyText(reply))
        .join('\n\n'),
    );
  });
});
