import { LANGUAGE_CODES } from '@leafwall/core/records/enums.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

const preferred = getLocales();
const spoken = preferred.find(({ languageCode }) => LANGUAGE_CODES.includes(languageCode));

export const basics = {
  clock: { now: () => new Date().toISOString() },
  newId: randomUUID,
  storage: AsyncStorage,
  locale: {
    language: spoken?.languageCode ?? 'en',
    units: preferred[0].measurementSystem === 'us' ? 'us' : 'metric',
  },
};
