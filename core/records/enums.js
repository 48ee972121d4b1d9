export const ORG_TYPES = ['farmer', 'technician', 'distributor', 'consortium', 'research'];
export const LANGUAGE_CODES = ['en', 'it', 'es'];
export const UNIT_SYSTEMS = ['metric', 'us'];

export const SPECIES_BY_CROP = {
  vine: ['grape'],
  olive: ['olive'],
  fruit: ['apple', 'pear', 'peach', 'cherry', 'apricot', 'plum', 'almond'],
  citrus: ['orange', 'mandarin', 'lemon', 'grapefruit'],
  tropical: ['coffee', 'banana', 'mango', 'coconut', 'guava', 'papaya'],
};
export const CROPS = Object.keys(SPECIES_BY_CROP);
export const SPECIES = Object.values(SPECIES_BY_CROP).flat();
export const DECIDUOUS_CROPS = ['vine', 'fruit'];

export const ROW_ORIENTATIONS = ['ns', 'nesw', 'ew', 'nwse'];
export const PLOT_FORMS = ['hedge', 'trees'];
export const GROWTH_STAGES = ['dormant', 'growing', 'bloom'];
export const LOCATION_SOURCES = ['gps', 'centroid', 'manual'];

export const SCAN_STAGES = ['matching', 'placing', 'depth', 'measuring'];
export const ORGANS = ['leaf', 'flower', 'fruit', 'branch', 'trunk'];

export const SPRAYERS = ['axial', 'tower', 'tunnel', 'pneumatic'];
/** Liquids are stored in litres and solids in kilograms. One is never converted to the other. */
export const PRODUCT_UNITS = ['L', 'kg'];

export const OPERATION_TYPES = ['spray', 'fertilize', 'harvest', 'other'];
export const OPERATION_STATUSES = ['planned', 'done', 'cancelled'];
