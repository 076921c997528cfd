import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import type { Exercise } from '@/catalog/exercise';
import { createCoach } from '@/coach/coach';
import type { ReplyProgress, Trainee } from '@/coach/types';
import { newId } from '@/device/ids';
import { openEngine } from '@/engines/open';
import type { EngineStatus, ModelCard } from '@/engines/status';
import { MESSAGE_LENGTH } from '@/training/limits';
import type { ChatMessage, Settings } from '@/training/records';
import { chatForCoach } from './chat';
import { trainingLog } from './history';
import { appendMessages, clearMessages, updateMessages } from './messages';
import { getPlans } from './plans';
import { getSettings } from './settings';

const NO_PROGRESS: ReplyProgress = { understood: [], items: [] };

const engine = openEngine();
const coach = createCoach({ engine, now: () => new Date(), newId });

/** The request being answered, if any. A reply to any other request is dropped. */
const useTurn = create<{ requestId?: string; progress: ReplyProgress }>(() => ({ progress: NO_PROGRESS }));

function trainee(): Trainee {
  return { settings: getSettings(), plans: getPlans(), chat: chatForCoach(), log: trainingLog };
}

/** While the model is being copied, a request would only wait until it timed out. */
function takesRequests({ phase }: EngineStatus): boolean {
  return phase !== 'unavailable' && phase !== 'preparing';
}

export function useEngineStatus(): EngineStatus {
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

export function useIsGenerating(): boolean {
  return useTurn(turn => turn.requestId !== undefined);
}

export function useReplyProgress(): ReplyProgress {
  return useTurn(turn => turn.progress);
}

export function useCanSend(): boolean {
  const isGenerating = useIsGenerating();
  return takesRequests(useEngineStatus()) && !isGenerating;
}

/** Starts loading the model. The outcome shows in the engine's status. */
export function wakeCoach(): void {
  void engine.isAvailable();
}

export function prepareCoach(settings: Settings): void {
  wakeCoach();
  if (!useTurn.getState().requestId) void coach.prepare(settings);
}

export function retryCoach(): void {
  void engine.tryAgain();
}

export function describeModel(): Promise<ModelCard | undefined> {
  return engine.describeModel();
}

/** Stores the request and resolves to the stored replies. Undefined when the request was not taken. */
export function sendToCoach(typed: string): Promise<ChatMessage[]> | undefined {
  const text = typed.trim();
  const isWithinLimits = text.length >= MESSAGE_LENGTH.min && text.length <= MESSAGE_LENGTH.max;
  if (!isWithinLimits || useTurn.getState().requestId || !takesRequests(engine.getStatus())) return undefined;

  const before = trainee();
  const request: ChatMessage = {
    id: newId(),
    role: 'user',
    text,
    createdAt: new Date().toISOString(),
    status: 'done',
  };
  if (!appendMessages([request])) return undefined;
  useTurn.setState({ requestId: request.id, progress: NO_PROGRESS });
  return answer(request, before);
}

async function answer(request: ChatMessage, before: Trainee): Promise<ChatMessage[]> {
  const isWanted = (): boolean => useTurn.getState().requestId === request.id;
  try {
    const { messages } = await coach.reply(request.text, before, progress => {
      if (isWanted()) useTurn.setState({ progress });
    });
    return isWanted() && appendMessages(messages) ? messages : [];
  } finally {
    if (isWanted()) useTurn.setState({ requestId: undefined });
  }
}

/** The reply is kept, marked as stopped. */
export function stopCoach(): void {
  coach.stop();
}

/** Stops without keeping the reply, which would otherwise land in a chat that has been cleared or replaced. */
export function abandonReply(): void {
  useTurn.setState({ requestId: undefined });
  coach.stop();
}

export function clearChat(): void {
  abandonReply();
  clearMessages();
}

export function alternativesFor(message: ChatMessage, itemIndex: number): Exercise[] {
  return coach.alternatives(message, itemIndex, trainee());
}

export function swapItem(message: ChatMessage, itemIndex: number, exerciseId: string): boolean {
  return updateMessages([coach.swap(message, itemIndex, exerciseId, trainee())]);
}
