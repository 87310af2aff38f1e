import { getLocales } from 'react-native-localize';

export function getDeviceLanguageTag(): string {
  return getLocales()[0]?.languageTag ?? 'en';
}
