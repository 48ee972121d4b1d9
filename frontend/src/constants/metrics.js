import { palette } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { input: 12, button: 14, card: 18, sheet: 22, banner: 40, pill: 999 };
export const TOUCH = 48;
export const floating = { boxShadow: `0 4px 12px ${palette.shadow}` };

const face = (fontSize, fontWeight, color) => ({ fontSize, fontWeight, color });

export const typeScale = {
  banner: face(52, '800', palette.ink),
  figure: face(30, '800', palette.ink),
  title: face(20, '700', palette.ink),
  heading: face(16, '700', palette.ink),
  input: face(16, '400', palette.ink),
  body: face(15, '400', palette.inkSoft),
  label: face(14, '700', palette.inkSoft),
  caption: face(13, '400', palette.inkMuted),
  badge: face(12, '700', palette.inkMuted),
};
