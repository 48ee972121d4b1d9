import { useContext } from 'react';
import { useStore } from 'zustand';
import { StoresContext } from '../../sync/session/StoresContext';

/** The signed-in user's mirror, queues and files. For other hooks; screens use those. */
export const useUserData = () => useStore(useContext(StoresContext).session, ({ data }) => data);
