import { type Draft, draftSchema, EMPTY_DRAFT } from '@/training/draft';
import {
  DEFAULT_SETTINGS,
  type Plan,
  planSchema,
  type Session,
  sessionSchema,
  type Settings,
  settingsSchema,
} from '@/training/records';
import type { Disk } from './diskType';
import { History } from './history';
import { Store } from './store';
import { Thread } from './thread';

const NO_PLANS: readonly Plan[] = [];

/**
 * Everything that the app keeps. A write checks its record first, since one that could not be read back
 * would be lost at the next launch, and throws without changing anything if it fails.
 */
export class Database {
  readonly store: Store;
  readonly history: History;
  readonly chat: Thread;

  constructor(disk: Disk, onDamage?: () => void) {
    this.store = new Store(disk, onDamage);
    this.history = new History(this.store);
    this.chat = new Thread(this.store);
  }

  settings(): Settings {
    return this.store.read('settings', settingsSchema) ?? DEFAULT_SETTINGS;
  }

  saveSettings(settings: Settings): void {
    settingsSchema.parse(settings);
    this.store.write('settings', settings);
  }

  plans(): readonly Plan[] {
    return this.store.readList('plans', planSchema) ?? NO_PLANS;
  }

  savePlans(plans: readonly Plan[]): void {
    for (const plan of plans) planSchema.parse(plan);
    this.store.write('plans', plans);
  }

  draft(): Draft {
    return this.store.read('draft', draftSchema) ?? EMPTY_DRAFT;
  }

  saveDraft(draft: Draft): void {
    draftSchema.parse(draft);
    this.store.write('draft', draft);
  }

  /** The one workout under way. */
  workout(): Session | undefined {
    return this.store.read('workout', sessionSchema);
  }

  saveWorkout(session: Session | undefined): void {
    if (session) sessionSchema.parse(session);
    this.store.write('workout', session);
  }

  /** Moves the workout under way, now finished, into the history. */
  fileWorkout(finished: Session): void {
    this.store.transact(() => {
      this.history.save(finished);
      this.saveWorkout(undefined);
    });
  }
}
