import { createBrowserEngine } from './browser';
import type { AppEngine } from './status';

let engine: AppEngine | undefined;

export function openEngine(): AppEngine {
  engine ??= createBrowserEngine(window.location.origin);
  return engine;
}
