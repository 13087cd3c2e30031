import * as Brightness from 'expo-brightness';
import { randomUUID } from 'expo-crypto';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DisplayControl } from '@/services/device/types';

async function raiseBrightness(): Promise<number> {
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return previousBrightness;
}

function restoreBrightness(previousBrightness: number): Promise<void> {
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(previousBrightness);
}

export const display: DisplayControl = {
  maximizeBrightness() {
    const previousBrightness = raiseBrightness();
    return () => void previousBrightness.then(restoreBrightness);
  },
  blockScreenshots() {
    // A key for each caller keeps the block in force while any of them holds it.
    const key = randomUUID();
    void preventScreenCaptureAsync(key);
    return () => void allowScreenCaptureAsync(key);
  },
};
