// Text keeps a contrast of 4.5 on its ground, and controls and chart marks 3, for use in sunlight.
export const palette = {
  forest: '#012B13',
  lime: '#C8D94D', // only ever on forest
  page: '#F8FAFC',
  surface: '#FFFFFF',
  rule: '#F1F5F9',
  edge: '#E2E8F0',
  outline: '#6B7280',
  ink: '#111827',
  inkSoft: '#374151',
  inkMuted: '#4B5563',
  action: '#15803D',
  leaf: '#16A34A', // icons and progress, too pale for text
  sky: '#0C4A6E',
  skyText: '#BAE6FD',
  scrim: '#11182773',
  shadow: '#00000026',
};

// Green and red differ little in brightness, so a status always has a word, icon or shape too.
export const tones = {
  good: { text: '#14532D', tint: '#DCFCE7', mark: '#15803D', icon: 'checkmark-circle-outline' },
  caution: { text: '#92400E', tint: '#FEF3C7', mark: '#D97706', icon: 'warning-outline' },
  danger: { text: '#B91C1C', tint: '#FEE2E2', mark: '#B91C1C', icon: 'alert-circle-outline' },
  info: { text: '#1D4ED8', tint: '#DBEAFE', mark: '#1D4ED8', icon: 'information-circle-outline' },
  neutral: {
    text: palette.inkMuted,
    tint: palette.rule,
    mark: palette.outline,
    icon: 'remove-circle-outline',
  },
};

export const vigourRamp = ['#DCFCE7', '#79D099', '#16A34A', '#157B3C', '#14532D'];
export const doseRamp = ['#DBEAFE', '#60A5FA', '#1D4ED8'];
