import { useContext } from 'react';
import { OpenPlotContext } from '../../navigation/OpenPlotContext';

/** The plot that the screen's `plotId` names, or null on a screen opened without one. */
export const usePlot = () => useContext(OpenPlotContext);
