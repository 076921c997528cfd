import { createScriptedEngine } from '@/engines/scripted';

/** What the stand-in model answers. A test may set `reply` at any time. */
export const model = { reply: '' };

export const engine = createScriptedEngine(() => model.reply);
