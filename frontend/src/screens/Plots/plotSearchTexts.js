import { cropText } from './cropText';

/** What a search finds a plot by. */
export const plotSearchTexts = (plot, t) => [
  plot.name,
  plot.parcelRef,
  plot.variety,
  t(`terms.crop.${plot.crop}`),
  cropText(plot, t),
];
