import { LANGUAGE_CODES } from '@leafwall/core/records/enums.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createErrorLog } from '../createErrorLog';

const preferred = getLocales();
const spoken = preferred.find(({ languageCode }) => LANGUAGE_CODES.includes(languageCode));
const clock = { now: () => new Date().toISOString() };
const about = `Leafwall ${Constants.expoConfig.version} on ${Platform.OS} ${Platform.Version}`;

export const basics = {
  clock,
  errorLog: createErrorLog({ storage: AsyncStorage, clock, about }),
  newId: randomUUID,
  storage: AsyncStorage,
  locale: {
    language: spoken?.languageCode ?? 'en',
    units: preferred[0].measurementSystem === 'us' ? 'us' : 'metric',
    hour12: !getCalendars()[0].uses24hourClock,
  },
};
