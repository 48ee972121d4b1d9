const IN_SAMPLE_VINEYARD = [11.3312, 43.4712];
const OPEN_SKY_ACCURACY_M = 4;

const fixAt = (coordinates, accuracyM = OPEN_SKY_ACCURACY_M) => ({
  point: { type: 'Point', coordinates },
  accuracyM,
});

/** A GPS that stands at `point` ([lng, lat]) until `moveTo` moves it. */
export function createSamplePosition({ granted = true, point = IN_SAMPLE_VINEYARD } = {}) {
  const watchers = new Set();
  let fix = fixAt(point);

  return {
    requestAccess: async () => granted,
    current: async () => (granted ? fix : null),

    watch(onFix) {
      if (granted) {
        watchers.add(onFix);
        onFix(fix);
      }
      return () => {
        watchers.delete(onFix);
      };
    },

    moveTo(coordinates, accuracyM) {
      fix = fixAt(coordinates, accuracyM);
      watchers.forEach((onFix) => onFix(fix));
    },
  };
}
