import { plotSnapshot } from '@leafwall/core/spraying/sprayRecord.js';
import { isDeepStrictEqual } from 'node:util';
import { Operation } from '../models/Operation.js';
import { Plot } from '../models/Plot.js';

/** Done work of format 1 holds no copy of its plot. It gets one when the plot first changes. */
export async function keepPlotOfDoneWork({ before, after }) {
  const plot = Plot.fromSnapshot(before);
  const asItWas = plotSnapshot(plot);
  if (isDeepStrictEqual(asItWas, plotSnapshot(Plot.fromSnapshot(after)))) return;
  await Operation.fillPlotWhenDone(plot, asItWas);
}
