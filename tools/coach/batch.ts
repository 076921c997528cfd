import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readBackup } from '@/training/backup';
import { MESSAGE_LENGTH } from '@/training/limits';
import type { Backup } from '@/training/records';

/** The records of a file with one JSON value a line. */
export function readJsonLines<Line>(path: string, schema: z.ZodType<Line>): Line[] {
  const lines = new TextDecoder().decode(readFileSync(path)).split(/\r\n|[\r\n]/);
  return lines.flatMap((line, index) => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line))] : [];
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not JSON.';
      throw new Error(`${path}, line ${index + 1}: ${cause}`, { cause: error });
    }
  });
}

export const turnsSchema = z.array(z.string().trim().min(MESSAGE_LENGTH.min).max(MESSAGE_LENGTH.max)).min(1);

export function importBackup(text: string, source: string): Backup {
  const read = readBackup(text);
  if (!read.ok)
    throw new Error(`${source}: This file is not a valid backup (${Object.values(read.fault).join(', ')}).`);
  return read.backup;
}

export function readBatch(path: string): { id: string | number; backup: Backup; turns: string[] }[] {
  const requests = readJsonLines(
    path,
    z.object({ id: z.union([z.string(), z.number()]), backup: z.unknown(), turns: turnsSchema }),
  );
  return requests.map(request => ({
    ...request,
    backup: importBackup(JSON.stringify(request.backup ?? null), `Request ${request.id}`),
  }));
}
