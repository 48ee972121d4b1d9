import { createContext } from 'react';

export const StoresContext = createContext(null);
