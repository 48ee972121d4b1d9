// The app's palette, for paper.
export const COLOURS = {
  forest: '#012B13',
  lime: '#C8D94D',
  paper: '#FFFFFF',
  tint: '#F1F5F9',
  edge: '#E2E8F0',
  ink: '#111827',
  inkMuted: '#4B5563',
  green: '#15803D',
};

export const TONES = {
  good: { color: '#14532D', fillColor: '#DCFCE7' },
  caution: { color: '#92400E', fillColor: '#FEF3C7' },
  danger: { color: '#B91C1C', fillColor: '#FEE2E2' },
};

export const RAMPS = {
  variability: ['#DCFCE7', '#79D099', '#16A34A', '#157B3C', '#14532D'],
  prescription: ['#DBEAFE', '#60A5FA', '#1D4ED8'],
};

/** In points. The text is equally wide on both papers, and the margins take up the difference. */
export const TEXT_WIDTH = 507;
export const PAPER = {
  metric: { width: 595.28, height: 841.89 },
  us: { width: 612, height: 792 },
};
export const COLUMN_GAP = 18;

export const STYLES = {
  title: { fontSize: 22, bold: true, color: COLOURS.paper },
  heading: { fontSize: 13, bold: true, color: COLOURS.forest, margin: [0, 18, 0, 5] },
  figure: { fontSize: 15, bold: true },
  caption: { fontSize: 8, color: COLOURS.inkMuted },
  columnTitle: { fontSize: 8, bold: true, color: COLOURS.inkMuted },
};
