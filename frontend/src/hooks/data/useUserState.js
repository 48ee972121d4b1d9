import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserData } from './useUserData';

/** A part of the user's store. A list or object with the same members causes no redraw. */
export const useUserState = (selector) => useStore(useUserData().store, useShallow(selector));
