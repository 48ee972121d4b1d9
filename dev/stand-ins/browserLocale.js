import { getLocales } from 'expo-localization';

const isInUs = getLocales()[0].regionCode === 'US';

/** A browser reports neither a measurement system nor a clock, so its region stands in for both. */
export const browserLocale = { units: isInUs ? 'us' : 'metric', hour12: isInUs };
