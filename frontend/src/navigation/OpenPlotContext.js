import { createContext } from 'react';

export const OpenPlotContext = createContext(null);
