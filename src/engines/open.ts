import { totalMemory } from 'expo-device';
import { initLlama, installJsi } from 'llama.rn';
import { Platform } from 'react-native';
import { openCrashMarker } from '@/device/crashMarker';
import { onBackground, untilForeground } from '@/device/foreground';
import { locateModel, readModelRecord } from '@/device/modelFile';
import { createPhoneEngine } from './phone';
import type { AppEngine } from './status';

let engine: AppEngine | undefined;

function openPhoneEngine(): AppEngine {
  const phoneEngine = createPhoneEngine({
    installJsi,
    initLlama,
    hasMetal: Platform.OS === 'ios',
    totalMemory,
    readModelRecord,
    locateModel,
    untilForeground,
    crashMarker: openCrashMarker(),
  });
  // The system kills the largest background apps first. The model loads again at its next use and not on
  // return, since a trainee who unlocks the phone to tick a set does not need it.
  onBackground(() => void phoneEngine.release());
  return phoneEngine;
}

export function openEngine(): AppEngine {
  engine ??= openPhoneEngine();
  return engine;
}
