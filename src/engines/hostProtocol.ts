import { z } from 'zod';
import type { Generation } from '@/coach/engine';
import type { ModelCard, UnavailableReason } from './status';

/** What the browser engine and the loopback host say to each other. */
export const HOST_ROUTES = {
  model: '/coach/model',
  load: '/coach/load',
  readAhead: '/coach/read-ahead',
  generate: '/coach/generate',
} as const;

export const readAheadBody = z.object({ systemPrompt: z.string() });

export const generateBody = z.object({
  prompt: z.tuple(
    [z.object({ role: z.literal('system'), content: z.string() })],
    z.object({ role: z.enum(['user', 'assistant']), content: z.string() }),
  ),
  maxTokens: z.int().positive(),
  timeoutMs: z.int32().positive(),
  grammar: z.string().optional(),
  temperature: z.number().min(0),
  seed: z.uint32(),
});

export type ModelAnswer = { model?: ModelCard };

export type LoadAnswer = { unavailable?: UnavailableReason };

/** `generate` answers with one of these a line: new text as it comes, then the result. */
export type GenerateLine = { added: string } | Generation;
