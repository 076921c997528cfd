import { findExercise } from '@/catalog/catalog';
import { MESSAGE_LENGTH } from '@/training/limits';
import { newPlan } from '@/training/plans';
import type { ChatMessage } from '@/training/records';
import { alternativesOn, swapOn } from './editing/oneTapSwap';
import { outlineOf, parseSentence, type Sentence } from './language/sentence';
import { afterHearing, type CardMessage, latestProgramme, type Memory, recall, storable } from './memory';
import { Interrupted, type Model, modelForTurn } from './model/model';
import { systemPrompt } from './model/prompts';
import { gistOf } from './reader/gist';
import { contextOf } from './reading/context';
import { spelledOut } from './reading/followUp';
import { type Intent, readIntent } from './reading/intent';
import { withRefusalsHeard } from './reading/secondOpinion';
import { respond } from './respond';
import { raised, refusalAfter, standing } from './safety/alarm';
import { cautionFor, findRedFlag } from './safety/redFlags';
import { NEEDS_CLEARANCE } from './safety/wording';
import { paragraphs } from './words';
import type { Answer, Turn } from './turn';
import type { Coach, CoachSetup, Reply, ReplyProgress, Trainee } from './types';

const UNFINISHED: Record<Interrupted['ending'], Pick<ChatMessage, 'text' | 'status'>> = {
  stopped: { status: 'stopped', text: 'Stopped before the reply was finished.' },
  tokenLimit: { status: 'stopped', text: 'That reply ran too long, so I stopped it. Please ask again.' },
  timeout: { status: 'error', text: 'That took too long, so I gave up. Please ask again.' },
  error: { status: 'error', text: 'Something went wrong while I was answering. Please ask again.' },
};

const GIVES_A_CARD: readonly Intent['kind'][] = ['plan', 'replan', 'edit', 'programme', 'undo'];

const isCard = (message: ChatMessage): message is CardMessage => message.planDraft !== undefined;

function painsIn({ marks, text }: Sentence, intent: Intent): Sentence {
  const pains =
    intent.kind === 'form' && /\bmy\b/.test(text) && !/\b(without|no pain)\b/.test(text)
      ? marks.filter(mark => mark.kind === 'body' && mark.role === 'hurting')
      : [];
  return { words: [], text: '', marks: pains.map(mark => ({ ...mark, isGuess: true })) };
}

const JUST_A_PLAN =
  /^((the|my|on|in|for|oh|ok|sorry|i|mean|meant|its|,) )*PLAN( (one|plan|please|thanks|[,.]))*$/;

/** The answer to "which plan?" completes the message that it was asked about. */
function heard(text: string, trainee: Trainee, { awaiting }: Memory): Pick<Turn, 'message' | 'sentence'> {
  const { plans, chat } = trainee;
  const days = latestProgramme(chat).map(({ planDraft }) => planDraft);
  const sentence = parseSentence(spelledOut(text, trainee), plans, days);
  const named = sentence.marks.find(mark => mark.kind === 'plan');
  // Any other word may be a warning sign, which must not be lost with the rest of the answer.
  if (!awaiting || !named || !JUST_A_PLAN.test(outlineOf(sentence))) return { message: text, sentence };
  const earlier = parseSentence(awaiting, plans);
  if (!earlier.marks.some(mark => mark.kind === 'plan'))
    return { message: awaiting, sentence: parseSentence(`${text}: ${awaiting}`, plans, days) };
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
    { text, card, exerciseIds, subjectId, shownPlanId, isQuestion }: Answer,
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
        subjectId,
        shownPlanId,
        awaiting: isQuestion ? asked : undefined,
      }),
    };
  }

  async function messagesFor(turn: Turn): Promise<ChatMessage[]> {
    const { sentence, message, situation } = turn;
    const at = situation.now.getTime();
    const warning = findRedFlag(sentence, turn.gist, turn.memory.today);
    if (warning) {
      const alarm = raised(turn.memory.alarm, warning, at);
      return [
        messageOf({ text: warning.text }, { ...afterHearing(turn.memory, sentence, at), alarm }, message),
      ];
    }
    const intent = readIntent(turn);
    const cleared = { ...turn.memory, alarm: standing(turn.memory.alarm, sentence) };
    // A question about form or the log names a joint or a move without setting a limit, though a pain holds for the day.
    let understood = 'sentence' in intent ? intent.sentence : undefined;
    const noted = (answer: Answer): ChatMessage =>
      messageOf(answer, afterHearing(cleared, understood ?? painsIn(sentence, intent), at), message);
    const refusal = GIVES_A_CARD.includes(intent.kind) && refusalAfter(cleared.alarm, turn);
    if (refusal) return [noted({ text: refusal })];
    try {
      if (intent.kind === 'plan') understood = await withRefusalsHeard(intent.sentence, turn);
      const answers = await respond(
        intent,
        { ...turn, memory: cleared, sentence: understood ?? sentence },
        newId,
      );
      return answers.map(answer =>
        noted({
          ...answer,
          text: paragraphs(
            answer.text,
            answer.card && cleared.alarm
              ? NEEDS_CLEARANCE
              : intent.kind !== 'form' && cautionFor(turn.gist, answer.text),
          ),
        }),
      );
    } catch (error) {
      if (!(error instanceof Interrupted)) throw error;
      return [{ ...noted({ text: '' }), ...UNFINISHED[error.ending] }];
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
    const said = heard(text, trainee, memory);
    const gist = gistOf(said.sentence, contextOf(situation));
    running.add(model);
    try {
      return {
        messages: await messagesFor({ ...said, gist, situation, memory, model, report }),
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
      gistOf(parseSentence('leg workout'), 'new');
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
