import { totalMemory } from 'expo-device';
import { initLlama, installJsi } from 'llama.rn';
import { AppState, Platform } from 'react-native';
import { openCrashMarker } from '@/device/crashMarker';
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
    crashMarker: openCrashMarker(),
  });
  // The system kills the largest background apps first. The model loads again at its next use and not on
  // return, since a trainee who unlocks the phone to tick a set does not need it.
  AppState.addEventListener('change', state => {
    if (state === 'background') void phoneEngine.release();
  });
  return phoneEngine;
}

export function openEngine(): AppEngine {
  engine ??= openPhoneEngine();
  return engine;
}
