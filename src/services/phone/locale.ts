import { getLocales } from 'expo-localization';
import type { Locale } from '../locale';

export const locale: Locale = {
  countryCode: () => getLocales()[0].regionCode ?? undefined,
};
