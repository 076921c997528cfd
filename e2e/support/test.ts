/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter's pattern */
import { test as base, expect } from '@playwright/test';
import { createScriptedEngine } from '@/engines/scripted';
import { startHost } from '../../tools/preview/host';

const BUILD_FOLDER = process.env.WEB_BUILD ?? 'dist';
const MODEL_CARD = { name: 'Scripted', source: 'Tests', licenceName: 'None', licenceText: '' };

export const test = base.extend({
  hasModel: [true, { option: true }],

  /** What the stand-in model answers. A test may set `reply` at any time: a scripted reply, or a function of the request. */
  model: async ({}, use) => use({ reply: '' }),

  engine: async ({ model, hasModel }, use) => {
    const script = request => (typeof model.reply === 'function' ? model.reply(request) : model.reply);
    await use(hasModel ? createScriptedEngine(script) : undefined);
  },

  /** Each test has a host of its own. */
  baseURL: async ({ engine }, use) => {
    const described = engine && { ...engine, describeModel: async () => MODEL_CARD };
    const host = await startHost({ port: 0, folder: BUILD_FOLDER, engine: described });
    await use(host.url);
    await host.close();
  },

  /** Patterns of the console errors that a test brings about on purpose. */
  expectedErrors: async ({}, use) => use([]),

  /** Blocks every outside request, and fails the test on one, or on a console error. */
  guard: [
    async ({ context, baseURL, expectedErrors }, use) => {
      const faults = [];
      await context.route(
        url => url.origin !== new URL(baseURL).origin,
        route => {
          faults.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('weberror', fault => faults.push(`Uncaught: ${fault.error().stack}`));
      context.on(
        'console',
        message => message.type() === 'error' && faults.push(`Console: ${message.text()}`),
      );
      await use();
      expect(faults.filter(fault => !expectedErrors.some(pattern => pattern.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
