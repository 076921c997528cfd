import type { CoachEngine } from '@/coach/engine';

export type UnavailableReason =
  /** The build holds no model file. */
  | 'missing'
  /** The file is damaged, or is no model that the runtime can load. */
  | 'corrupt'
  /** The device has too little memory for the model. */
  | 'memory'
  /** There is no room for the copy that Android needs. */
  | 'storage'
  /** The app died while the model last loaded. It stays unloaded until the trainee tries again. */
  | 'crashed'
  /** The inference library cannot run here: a 32-bit phone, or Expo Go. */
  | 'unsupported'
  /** In a browser: the process that serves the model does not answer. */
  | 'unreachable';

export type EngineStatus =
  | { phase: 'idle' | 'loading' | 'ready' }
  /** The first-launch copy of the model. `progress` runs from 0 to 1. */
  | { phase: 'preparing'; progress: number }
  | { phase: 'unavailable'; reason: UnavailableReason };

export type ModelCard = { name: string; source: string; licenceName: string; licenceText: string };

/** The coach's engine, plus what the screens show of it. */
export type AppEngine = CoachEngine & {
  /** The same object until the status changes, as `useSyncExternalStore` needs. */
  getStatus(): EngineStatus;
  subscribe(listener: () => void): () => void;
  /** Forgets an earlier failure or crash, and loads again. */
  tryAgain(): Promise<boolean>;
  /** Does not load the model. Undefined when there is none. */
  describeModel(): Promise<ModelCard | undefined>;
};

export class ModelUnavailable extends Error {
  constructor(
    readonly reason: UnavailableReason,
    cause?: unknown,
  ) {
    super(`The coach's model is unavailable: ${reason}`, { cause });
  }
}
