import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

/** Runs a program with its output shown, and throws `failure` unless it succeeds. */
export function run(command: string, args: string[], failure: string, options: SpawnSyncOptions = {}): void {
  if (spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options }).status !== 0)
    throw new Error(failure);
}

/** The Expo CLI otherwise reports usage and asks its servers about versions. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function expo(args: string[], options: SpawnSyncOptions = {}): void {
  const env = { ...process.env, ...EXPO_ENV, ...options.env };
  run(process.execPath, [require.resolve('expo/bin/cli'), ...args], `expo ${args[0]} failed.`, {
    ...options,
    env,
  });
}
