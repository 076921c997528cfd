import { randomUUID } from 'node:crypto';
import { estimateMinutes } from '@/training/estimate';
import type { Backup, ChatMessage, PlanItem } from '@/training/records';
import { logOf } from '@/training/trainingLog';
import type { Replier } from './baseline';

export type PrintedPlan = { name: string; estimatedMinutes: number; removed: number; items: PlanItem[] };

export type PrintedReply = {
  /** All the wording that the trainee reads. */
  text: string;
  status: ChatMessage['status'];
  ms: number;
  /** Until the first thing was on screen: what was understood, or else the reply. */
  firstMs: number;
  promptTokens: number;
  outputTokens: number;
  exerciseIds: string[];
  plan: PrintedPlan | null;
  morePlans: PrintedPlan[];
};

function printedPlans(messages: readonly ChatMessage[]): PrintedPlan[] {
  return messages.flatMap(({ planDraft, card }) =>
    planDraft
      ? [
          {
            name: planDraft.name,
            estimatedMinutes: estimateMinutes(planDraft.items),
            removed: card?.removed ?? 0,
            items: planDraft.items,
          },
        ]
      : [],
  );
}

/** Sends the turns in order, from the given data, as the Coach screen would. */
export async function converse(
  coach: Replier,
  data: Pick<Backup, 'settings' | 'plans' | 'sessions' | 'chat'>,
  turns: readonly string[],
): Promise<PrintedReply[]> {
  const chat = [...data.chat];
  const trainee = { settings: data.settings, plans: data.plans, log: logOf(data.sessions) };
  const replies: PrintedReply[] = [];
  for (const text of turns) {
    const sent: ChatMessage = {
      id: randomUUID(),
      role: 'user',
      text,
      createdAt: new Date().toISOString(),
      status: 'done',
    };
    const start = performance.now();
    let firstMs: number | undefined;
    const { messages, promptTokens, outputTokens } = await coach.reply(
      text,
      { ...trainee, chat },
      () => (firstMs ??= performance.now() - start),
    );
    const ms = performance.now() - start;
    const [plan = null, ...morePlans] = printedPlans(messages);
    chat.push(sent, ...messages);
    replies.push({
      text: messages.flatMap(message => [message.text, ...(message.card?.changes ?? [])]).join('\n'),
      status: messages[messages.length - 1].status,
      ms: Math.round(ms),
      firstMs: Math.round(firstMs ?? ms),
      promptTokens,
      outputTokens,
      exerciseIds: messages.flatMap(message => message.exerciseIds ?? []),
      plan,
      morePlans,
    });
  }
  return replies;
}
