/** A rating differs in bar height and icon as well as in colour. */
export const RATINGS = {
  green: { tone: 'good', icon: 'checkmark-circle', barShare: 1 },
  amber: { tone: 'caution', icon: 'warning', barShare: 0.6 },
  red: { tone: 'danger', icon: 'close-circle', barShare: 0.22 },
};
