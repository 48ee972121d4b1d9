export const NAME_LENGTH = 80;
export const NOTES_LENGTH = 2000;

export const ROW_SPACING_M = { min: 0.5, max: 10 };
export const PLANT_SPACING_M = { min: 0.2, max: 15 };
export const PLANTING_YEAR = { min: 1000, max: 2100 };
export const TAPE_HEIGHT_M = { min: 0.1, max: 30 };
export const TAPE_WIDTH_M = { min: 0.05, max: 20 };
export const AREA_HA = { min: 0.0001, max: 10000 };
/** Keeps a plot well inside Firestore's limits on document size and index entries. */
export const MAX_BOUNDARY_CORNERS = 5000;

export const SCAN_PHOTOS = { min: 30, max: 400 };
export const MAX_PHOTO_MEGAPIXELS = 50;
/** How a photo is saved for upload. */
export const CLOSE_UP_JPEG = { longSidePx: 1600, quality: 0.85 };
/** The least that keeps a scan's accuracy. Any smaller, and a marker 3 m away is hard to read. */
export const WALK_JPEG = { longSidePx: 1024, quality: 0.6 };
export const MARKER_SIDE_MM = { min: 100, max: 400, printed: 180 };
export const FOCAL_35_MM = { min: 10, max: 200 };

export const TRV_M3_HA = { min: 50, max: 100000 };
export const TANK_L = { min: 5, max: 10000 };
export const APPLIED_WATER_L_HA = { min: 1, max: 10000 };

export const MAX_PRODUCTS_IN_MIX = 5;
export const REENTRY_HOURS = { min: 0, max: 2160 };
export const PRE_HARVEST_DAYS = { min: 0, max: 365 };
export const BBCH_STAGE = { min: 0, max: 99 };
