/** From this distance apart, crowns seldom meet. Fruit walls are planted wider than other hedges. */
const SEPARATE_FROM_M = { vine: Infinity, olive: 3, fruit: 4, citrus: 3, tropical: 3 };

export const suggestedForm = ({ crop, plantSpacingM }) =>
  plantSpacingM >= SEPARATE_FROM_M[crop] ? 'trees' : 'hedge';

/** Whether a plot's rows are a `hedge` or separate `trees`: as chosen, or else as suggested. */
export const formOf = (plot) => plot.form ?? suggestedForm(plot);
