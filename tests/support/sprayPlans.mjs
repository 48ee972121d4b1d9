import { mixProductSchema } from '@leafwall/core/records/schemas/mixProduct.js';
import { planSpray } from '@leafwall/core/spraying/planSpray.js';

export const UNITS = { area: 'kg/ha', fixed: 'L/ha', concentration: 'g/hL', leafWall: 'L/lwa' };

export const site = (trvM3Ha, crop = 'vine') => ({
  plot: { id: `${crop}-${trvM3Ha}`, crop },
  canopy: { trvM3Ha, lwaM2Ha: 12000 },
});

const typed = ({ basis = 'area', ...label }, key = 0) => ({
  key,
  entry: mixProductSchema.cast({ basis, labelUnit: UNITS[basis], labelDose: 2, ...label }),
});

export const planOf = (labels, { sites = [site(6400)], ...spray } = {}) =>
  planSpray({ sites, sprayerType: 'axial', lines: labels.map(typed), ...spray });

export const faultsOf = (plan) => plan.problems.map(({ fault }) => fault);

export const dosesOf = (plan) => plan.plots.map(({ products }) => products[0].entry.dosePerHa);
