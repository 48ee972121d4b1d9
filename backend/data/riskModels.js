// The hours and temperatures are published values. Their mapping to 0–100 is ours, except for
// Gubler-Thomas. docs/weather-and-risk.md explains each field and how far each source was checked.
import { FIRE_BLIGHT, INSECT_MODELS } from './seasonModels.js';

const wetPeriod = (model) => ({ kind: 'wetPeriod', dryHoursToEnd: 4, fullRiskAt: 2, ...model });
const insect = (model) => ({ kind: 'insect', fullRiskAt: 2, harmfulHeatC: 35, ...model });

const table = (tempsC, hours) => ({ curve: 'table', tempsC, hours });
const cardinal = ([minC, bestC, maxC], [leastHours, mostHours], exponent = 1) => ({
  curve: 'cardinal',
  minC,
  bestC,
  maxC,
  leastHours,
  mostHours,
  exponent,
});

const MAGAREY = 'Magarey et al. 2005';

/** core/advice/modelChoice.js says which of them a plot gets. */
export const RISK_MODELS = [
  wetPeriod({
    id: 'downyMildew',
    source: 'Blaeser & Weltzien 1979',
    countsAt: (tempC) => tempC >= 10 && tempC <= 25,
    wetness: { curve: 'degreeHours', degreeHours: 50 },
    dryHoursToEnd: 2,
    fullRiskAt: 4,
    primaryInfection: { minC: 10, rainMm: 10 },
  }),
  { id: 'powderyMildew', kind: 'pressure', source: 'Gubler-Thomas (UC Davis)' },
  wetPeriod({
    id: 'botrytis',
    source: 'Broome et al. 1995',
    wetness: {
      curve: 'logit',
      intercept: -2.647866,
      perHour: [-0.374927, 0.061601, -0.001511],
      threshold: 0.5,
      fittedC: [12, 30],
      infectsC: [10, 35],
    },
    dryHoursToEnd: 5,
  }),
  wetPeriod({
    id: 'blackRot',
    source: 'Spotts 1977',
    wetness: table([10, 13, 15.5, 18.5, 21, 24, 26.5, 29, 32], [24, 12, 9, 8, 7, 7, 6, 9, 12]),
  }),
  wetPeriod({
    id: 'peacockSpot',
    source: 'Obanor 2006',
    wetness: table([5, 10, 20, 25], [18, 12, 12, 24]),
    favourableC: 15,
  }),
  insect({
    id: 'oliveFly',
    source: 'OpenAgri Pest and Disease Management',
    activeC: [20, 28.9],
    activeHours: 6,
    harmfulDrynessPct: 33,
  }),
  wetPeriod({
    id: 'appleScab',
    source: 'Mills (West Virginia University)',
    wetness: table(
      [
        1.1, 2.2, 2.8, 3.9, 5, 6.1, 7.2, 7.8, 8.9, 10, 11.1, 12.2, 12.8, 13.9, 15, 16.1, 23.9, 25,
        26.1,
      ],
      [41, 35, 30, 28, 21, 18, 15, 13, 12, 11, 9, 8, 8, 7, 7, 6, 6, 8, 11],
    ),
    dryHoursToEnd: 8,
  }),
  wetPeriod({
    id: 'pearScab',
    source: MAGAREY,
    wetness: cardinal([1, 22, 35], [10, 25]),
  }),
  wetPeriod({
    id: 'peachLeafCurl',
    source: 'Rossi et al. 2006',
    countsAt: (tempC) => tempC < 16,
    wetness: { curve: 'fixed', hours: 12.5 },
    leastRainMm: 3,
    favourableC: 10,
    infectsBuds: true,
  }),
  wetPeriod({
    id: 'brownRot',
    source: MAGAREY,
    wetness: cardinal([10, 20, 35], [10, 16]),
  }),
  wetPeriod({
    id: 'alternariaBrownSpot',
    source: MAGAREY,
    wetness: cardinal([9.4, 25, 35], [8, 16]),
  }),
  wetPeriod({
    id: 'citrusBlackSpot',
    source: 'EFSA 2008',
    wetness: cardinal([10, 25, 35], [12, 35]),
  }),
  insect({
    id: 'medfly',
    source: 'doi:10.1673/031.012.3301',
    activeC: [20, 30],
    activeHours: 8,
  }),
  wetPeriod({
    id: 'coffeeRust',
    source: 'Bebber et al. 2016',
    wetness: cardinal([12.9, 21.4, 30.9], [12, 24]),
  }),
  wetPeriod({
    id: 'blackSigatoka',
    source: 'Bebber 2019',
    wetness: cardinal([16.6, 27.2, 30.3], [24, Infinity], 1 / 1.76),
  }),
  wetPeriod({
    id: 'mangoAnthracnose',
    source: MAGAREY,
    experimental: true,
    wetness: cardinal([10, 25, 35], [12, 40]),
  }),
  FIRE_BLIGHT,
  ...INSECT_MODELS,
];
