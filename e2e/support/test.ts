import { test as base, expect } from '@playwright/test';
import { createScriptedEngine } from '@/engines/scripted';
import { startHost } from '../../tools/preview/host';

export const BUILD_FOLDER = process.env.WEB_BUILD ?? 'dist';

export const test = base.extend({
  /** The stand-in model's behaviour. A test may set `reply` at any time: a scripted reply, or a function of the request. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  model: async ({}, use) => use({ reply: '' }),

  /** A reason here makes the model unavailable. */
  unavailable: [undefined, { option: true }],

  /** Each test has a host of its own, and so an origin with empty storage. */
  baseURL: async ({ model, unavailable }, use) => {
    const script = request => (typeof model.reply === 'function' ? model.reply(request) : model.reply);
    const host = await startHost({
      port: 0,
      folder: BUILD_FOLDER,
      engine: createScriptedEngine(script, { unavailable }),
    });
    await use(host.url);
    await host.close();
  },

  /** Console errors that a test brings about on purpose. It pushes patterns here. */
  // eslint-disable-next-line no-empty-pattern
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
