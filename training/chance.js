export const between = (random, low, high) => low + random() * (high - low);

/** A factor from 1 / `most` to `most`, as likely to shrink as to grow. */
export const factorUpTo = (random, most) => most ** between(random, -1, 1);

export const oneOf = (random, items) => items[Math.floor(random() * items.length)];

/** Yields the items for ever, in shuffled rounds in which each appears about as often as its weight. */
export function* drawByWeight(random, items, weightOf) {
  for (;;) {
    yield* items
      .flatMap((item) => Array(Math.floor(weightOf(item) + random())).fill(item))
      .map((item) => ({ item, place: random() }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);
  }
}
