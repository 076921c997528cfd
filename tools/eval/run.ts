import { median } from '../bench/timing';
import type { Replier } from '../coach/baseline';
import { converse, type PrintedReply } from '../coach/conversation';
import { backupFor, type Case } from './cases';
import { judge, type Verdict } from './judge';

export type Outcome = Verdict & { testCase: Case; replies: PrintedReply[]; passed: boolean };

export async function runCase(coach: Replier, testCase: Case): Promise<Outcome> {
  const backup = backupFor(testCase);
  const replies = await converse(coach, backup, testCase.turns);
  const verdict = judge(testCase, backup, replies);
  return { ...verdict, testCase, replies, passed: verdict.invalid.length + verdict.missed.length === 0 };
}

/** Passes, and the median cost of the last reply, for each kind of case. */
export function summaryOf(outcomes: readonly Outcome[]): string[] {
  return [...new Set(outcomes.map(({ testCase }) => testCase.kind))].map(kind => {
    const own = outcomes.filter(({ testCase }) => testCase.kind === kind);
    const typical = (field: 'ms' | 'promptTokens' | 'outputTokens'): number =>
      median(own.map(({ replies }) => replies[replies.length - 1][field]));
    return `  ${kind.padEnd(7)} ${own.filter(({ passed }) => passed).length}/${own.length}, median ${typical('ms')} ms, ${typical('promptTokens')} prompt and ${typical('outputTokens')} output tokens`;
  });
}
