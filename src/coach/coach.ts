import { findExercise } from '@/catalog/catalog';
import { MESSAGE_LENGTH } from '@/training/limits';
import { newPlan } from '@/training/plans';
import type { ChatMessage } from '@/training/records';
import { alternativesOn, swapOn } from './editing/oneTapSwap';
import { withVerbCarriedOver } from './editing/followUp';
import { parseSentence, type Sentence } from './language/sentence';
import { afterHearing, type CardMessage, type Memory, recall, storable } from './memory';
import { Interrupted, type Model, modelForTurn } from './model/model';
import { systemPrompt } from './model/prompts';
import { readIntent } from './reading/intent';
import type { Intent } from './reading/reading';
import { withRefusalsHeard } from './reading/secondOpinion';
import { respond } from './respond';
import { findRedFlag, givesAllClear, LINGERING_FLAGS } from './safety/redFlags';
import { RED_FLAG_REPLIES, STILL_FLAGGED } from './safety/wording';
import type { Answer, Turn } from './turn';
import type { Coach, CoachSetup, Reply, ReplyProgress, Trainee } from './types';

const UNFINISHED: Record<Interrupted['ending'], Pick<ChatMessage, 'text' | 'status'>> = {
  stopped: { status: 'stopped', text: 'Stopped before the reply was finished.' },
  tokenLimit: { status: 'stopped', text: 'That reply ran too long, so I stopped it. Please ask again.' },
  timeout: { status: 'error', text: 'That took too long, so I gave up. Please ask again.' },
  error: { status: 'error', text: 'Something went wrong while I was answering. Please ask again.' },
};

/** A question about form or the log names a joint or a move without setting a limit. */
const SETS_LIMITS: readonly Intent['kind'][] = ['plan', 'replan', 'edit', 'remember', 'whichPlan'];
const GIVES_A_CARD: readonly Intent['kind'][] = ['plan', 'replan', 'edit', 'undo'];

const isCard = (message: ChatMessage): message is CardMessage => message.planDraft !== undefined;

/** The answer to "which plan?" completes the message that it was asked about. */
function heard(
  text: string,
  { plans, chat }: Trainee,
  { awaiting }: Memory,
): Pick<Turn, 'message' | 'sentence'> {
  const sentence = parseSentence(withVerbCarriedOver(text, chat), plans);
  const named = sentence.marks.find(mark => mark.kind === 'plan');
  if (!awaiting || !named || sentence.marks.length > 1) return { message: text, sentence };
  const earlier = parseSentence(awaiting, plans);
  return {
    message: awaiting,
    sentence: {
      ...earlier,
      marks: earlier.marks.map(mark => (mark.kind === 'plan' ? { ...mark, plans: named.plans } : mark)),
    },
  };
}

export function createCoach({ engine, now, newId }: CoachSetup): Coach {
  const running = new Set<Model>();

  function messageOf(
    { text, card, exerciseIds, isQuestion }: Answer,
    memory: Memory,
    asked: string,
  ): ChatMessage {
    const at = now().toISOString();
    return {
      id: newId(),
      role: 'coach',
      text,
      createdAt: at,
      status: 'done',
      ...(card && {
        planDraft: newPlan(
          { name: card.name, kind: 'plan', source: 'coach', items: card.items },
          { id: newId(), at },
        ),
        card: card.facts,
      }),
      ...(exerciseIds && { exerciseIds }),
      memory: storable({
        ...memory,
        brief: card?.brief,
        undoesTo: card?.undoesTo,
        awaiting: isQuestion ? asked : undefined,
      }),
    };
  }

  async function messagesFor(turn: Turn): Promise<ChatMessage[]> {
    const { sentence, message, situation } = turn;
    const at = situation.now.getTime();
    const flag = findRedFlag(sentence, turn.memory.today);
    if (flag) {
      const alarm = LINGERING_FLAGS.includes(flag) ? { kind: flag, since: at } : turn.memory.alarm;
      return [
        messageOf(
          { text: RED_FLAG_REPLIES[flag] },
          { ...afterHearing(turn.memory, sentence, at), alarm },
          message,
        ),
      ];
    }
    const intent = readIntent(turn);
    const noted = (heardAs: Sentence): Memory => {
      const memory = SETS_LIMITS.includes(intent.kind) ? afterHearing(turn.memory, heardAs, at) : turn.memory;
      return givesAllClear(sentence) ? { ...memory, alarm: undefined } : memory;
    };
    let memory = noted(sentence);
    if (memory.alarm && GIVES_A_CARD.includes(intent.kind))
      return [messageOf({ text: STILL_FLAGGED }, memory, message)];
    try {
      const reread =
        intent.kind === 'plan' ? { ...turn, sentence: await withRefusalsHeard(sentence, turn.model) } : turn;
      memory = noted(reread.sentence);
      return (await respond(intent, reread, newId)).map(answer => messageOf(answer, memory, message));
    } catch (error) {
      if (!(error instanceof Interrupted)) throw error;
      return [{ ...messageOf({ text: '' }, memory, message), ...UNFINISHED[error.ending] }];
    }
  }

  async function reply(
    text: string,
    trainee: Trainee,
    report: (progress: ReplyProgress) => void = () => {},
  ): Promise<Reply> {
    if (text.trim().length < MESSAGE_LENGTH.min || text.length > MESSAGE_LENGTH.max) {
      throw new RangeError(`A message has ${MESSAGE_LENGTH.min} to ${MESSAGE_LENGTH.max} characters.`);
    }
    const situation = { ...trainee, now: now() };
    const memory = recall(trainee.chat, situation.now);
    const model = modelForTurn(engine, systemPrompt(trainee.settings.equipment), now);
    running.add(model);
    try {
      return {
        messages: await messagesFor({ ...heard(text, trainee, memory), situation, memory, model, report }),
        ...model.usage,
      };
    } finally {
      running.delete(model);
    }
  }

  return {
    reply,
    async prepare({ equipment }) {
      // Reading one request builds the word indexes while the trainee types, not after Send.
      parseSentence('leg workout');
      await engine.readAhead?.(systemPrompt(equipment));
    },
    stop: () => running.forEach(model => model.stop()),
    alternatives: (message, index, trainee) =>
      isCard(message) ? alternativesOn(message, index, { ...trainee, now: now() }) : [],
    swap(message, index, exerciseId, trainee) {
      const exercise = findExercise(exerciseId);
      return exercise && isCard(message)
        ? swapOn(message, index, exercise, { ...trainee, now: now() })
        : message;
    },
  };
}
