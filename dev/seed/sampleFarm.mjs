// An invented farm. Places are metres [east, north] of the preview's GPS position.
export const FARM_CENTRE = [11.3312, 43.4712];

export const PLOTS = [
  {
    id: 'poggio-alto',
    name: 'Poggio Alto',
    crop: 'vine',
    species: 'grape',
    variety: 'Sangiovese',
    plantingYear: 2011,
    rowSpacingM: 2.6,
    plantSpacingM: 1,
    rowOrientation: 'ns',
    growthStage: 'growing',
    corners: [
      [-95, -70],
      [70, -88],
      [108, 10],
      [62, 78],
      [-82, 66],
    ],
  },
  {
    id: 'le-terrazze',
    name: 'Le Terrazze',
    crop: 'olive',
    species: 'olive',
    variety: 'Arbequina',
    plantingYear: 2017,
    rowSpacingM: 4,
    plantSpacingM: 1.5,
    rowOrientation: 'nesw',
    corners: [
      [150, -60],
      [290, -48],
      [282, 55],
      [158, 40],
    ],
  },
  {
    id: 'meleto',
    name: 'Meleto',
    crop: 'fruit',
    species: 'apple',
    variety: 'Gala',
    plantingYear: 2019,
    rowSpacingM: 3.8,
    plantSpacingM: 1.1,
    corners: [
      [-60, 130],
      [50, 140],
      [44, 225],
      [-66, 215],
    ],
  },
];

/** The scan that the engine measures from the sample walk. */
export const WALKED_SCAN = { plotId: 'poggio-alto', at: [0, 0], daysAgo: 1 };

const copy = (plotId) => (at, daysAgo, size) => ({ plotId, at, daysAgo, size });
const vine = copy('poggio-alto');
const olive = copy('le-terrazze');

/** Resized copies of it: enough in the vineyard for both maps, and one too few in the grove. */
export const COPIED_SCANS = [
  vine([-65, -45], 2, 0.88),
  vine([-55, 40], 2, 0.93),
  vine([5, -60], 2, 0.97),
  vine([0, 52], 2, 1.05),
  vine([55, -55], 3, 1.08),
  vine([80, 5], 3, 1.16),
  vine([50, 50], 3, 1.13),
  vine([0, 0], 24, 0.86),
  vine([0, 0], 45, 0.66),
  olive([180, -30], 6, 1.5),
  olive([260, -25], 6, 1.6),
  olive([255, 30], 6, 1.55),
  olive([185, 20], 6, 1.45),
];

export const MAP = { plotId: 'poggio-alto', kind: 'variability', variable: 'lai', spray: null };

const copperRound = (plotId, target, waterLHa, dosePerHa, labelDosePerHa) => ({
  type: 'spray',
  inDays: -40,
  batchId: 'sample-copper-round',
  startTime: '08:00',
  endTime: '12:00',
  tankL: 400,
  plotId,
  target,
  waterLHa,
  products: [{ productId: 'sample-copper', dosePerHa, labelDosePerHa }],
});

export const OPERATIONS = [
  { type: 'fertilize', inDays: -30, notes: 'Compost under the rows.' },
  {
    type: 'spray',
    inDays: -6,
    target: 'Downy mildew',
    waterLHa: 210,
    tankL: 400,
    startTime: '07:00',
    endTime: '09:30',
    products: [
      {
        name: 'Sample fungicide',
        target: 'downyMildew',
        action: 'contact',
        authorisationNumber: '00000',
        unit: 'kg',
        labelDosePerHa: 2,
        dosePerHa: 1,
        reentryHours: 48,
        preHarvestDays: 21,
      },
    ],
  },
  { type: 'other', inDays: 5, notes: 'Trim the shoots on the east side.' },
  copperRound('poggio-alto', 'Downy mildew', 170, 1.5, 2.5),
  copperRound('le-terrazze', 'Peacock spot', 400, 1.4, 1.4),
].map((operation) => ({ plotId: 'poggio-alto', ...operation }));
