import { sprayerSchema } from '@leafwall/core/records/schemas/sprayer.js';

/** An invented machine, with an invented registration. */
export const SAMPLE_SPRAYER = {
  id: 'sample-sprayer',
  ...sprayerSchema.validateSync({
    name: 'Sample airblast 400',
    type: 'axial',
    tankL: 400,
    registration: 'SAMPLE-0001',
    nozzleSeries: 'atr',
    nozzleCount: 10,
    nozzleColours: ['lilac', 'yellow', 'red'],
  }),
};
