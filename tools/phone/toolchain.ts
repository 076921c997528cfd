import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import which from 'which';

export type PhonePlatform = 'android' | 'ios';

/** Where Android Studio puts the SDK on macOS, Linux and Windows. */
const SDK_FOLDERS = ['Library/Android/sdk', 'Android/Sdk', 'AppData/Local/Android/Sdk'];

export function findAndroidSdk(): string | undefined {
  const { ANDROID_HOME, ANDROID_SDK_ROOT } = process.env;
  const folders = [ANDROID_HOME, ANDROID_SDK_ROOT, ...SDK_FOLDERS.map(folder => join(homedir(), folder))];
  return folders.find(folder => folder && existsSync(folder));
}

const isOnPath = (program: string): boolean => which.sync(program, { nothrow: true }) !== null;

const NEEDS: Record<PhonePlatform, [isPresent: () => unknown, advice: string][]> = {
  android: [
    [findAndroidSdk, 'the Android SDK: install Android Studio, or set ANDROID_HOME'],
    [() => process.env.JAVA_HOME || isOnPath('java'), 'JDK 17: put java on PATH, or set JAVA_HOME'],
  ],
  ios: [
    [
      () => spawnSync('xcodebuild', ['-version']).status === 0,
      'Xcode, on macOS: select it with xcode-select',
    ],
    [() => isOnPath('pod'), 'CocoaPods: brew install cocoapods'],
  ],
};

/** Names all that is missing at once, before anything is downloaded. */
export function requireToolchain(platform: PhonePlatform): void {
  const missing = NEEDS[platform].filter(([isPresent]) => !isPresent()).map(([, advice]) => `  - ${advice}`);
  if (missing.length > 0) {
    throw new Error(
      ['This build needs:', ...missing, 'To try the app in a browser instead, run: npm start'].join('\n'),
    );
  }
}
