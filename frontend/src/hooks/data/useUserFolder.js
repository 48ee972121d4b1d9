import { useUserData } from './useUserData';

/** Where to keep the user's files. Sign-out removes it. */
export const useUserFolder = () => useUserData().folder;
