import { Platform } from 'react-native';

export function isAndroidApiAtLeast(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version >= apiLevel;
}
