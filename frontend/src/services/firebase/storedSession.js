// eslint-disable-next-line import/named -- Only Firebase's React Native build exports it.
import { getReactNativePersistence } from 'firebase/auth';

export const storedSession = (storage) => getReactNativePersistence(storage);
