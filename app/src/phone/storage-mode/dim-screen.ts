import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

/** Some Android phones switch the backlight off at 0. */
const DIM_BRIGHTNESS = 0.02;

/** Android overrides the brightness for the app's window. iOS changes the system's setting. */
export async function dimScreen(): Promise<() => Promise<void>> {
  const previousBrightness = await getBrightnessAsync();
  await setBrightnessAsync(DIM_BRIGHTNESS);
  return Platform.OS === 'ios'
    ? () => setBrightnessAsync(previousBrightness)
    : restoreSystemBrightnessAsync;
}
