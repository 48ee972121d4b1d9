// More plots of the sample farm. In the sample weather, each shows another state of Today.

const vineyard = (id, name, variety, [east, north]) => ({
  id,
  name,
  crop: 'vine',
  species: 'grape',
  variety,
  rowSpacingM: 2.4,
  plantSpacingM: 0.9,
  growthStage: 'growing',
  corners: [
    [east, north],
    [east + 120, north + 8],
    [east + 112, north + 90],
    [east - 6, north + 78],
  ],
});

export const TODAY_PLOTS = [
  vineyard('il-fosso', 'Il Fosso', 'Canaiolo', [-250, -60]),
  vineyard('la-costa', 'La Costa', 'Trebbiano', [-250, 60]),
  vineyard('vigna-nuova', 'Vigna Nuova', 'Merlot', [-90, -210]),
  // It has the other orchard's needs, and shares its cards.
  {
    ...vineyard('il-pomario', 'Il Pomario', 'Fuji', [80, 140]),
    crop: 'fruit',
    species: 'apple',
    rowSpacingM: 3.8,
  },
];

const VINE_DISEASES = ['downyMildew', 'powderyMildew', 'botrytis', 'blackRot'];

const spray = (plotId, inDays, product) => ({
  plotId,
  type: 'spray',
  inDays,
  target: 'Downy mildew',
  waterLHa: 300,
  tankL: 400,
  startTime: '16:00',
  endTime: '18:00',
  products: [
    {
      authorisationNumber: '00000',
      target: 'downyMildew',
      unit: 'kg',
      labelDosePerHa: 2,
      dosePerHa: 1.4,
      reentryHours: 48,
      preHarvestDays: 21,
      ...product,
    },
  ],
});

const COPPER = { name: 'Sample copper', action: 'contact', copperPct: 20 };
const SYSTEMIC = { name: 'Sample systemic', action: 'systemic', targets: VINE_DISEASES };

export const TODAY_OPERATIONS = [
  // Washed off by the last rain, and with work overdue.
  spray('il-fosso', -7, COPPER),
  { plotId: 'il-fosso', type: 'other', inDays: -2, status: 'planned', notes: 'Mow the alleys.' },
  // Closed until tomorrow, and covered until the next rain.
  spray('la-costa', -1, { ...COPPER, targets: VINE_DISEASES }),
  // Covered through both wet spells, so nothing is due.
  spray('vigna-nuova', -3, SYSTEMIC),
];
