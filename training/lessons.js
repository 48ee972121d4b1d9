/**
 * The teacher's maps that the network imitates: each has `width` features for every `cellPx` of a
 * view. These middle layers tell diseases apart better than its last, which describes objects.
 */
export const LESSONS = [
  { node: '/blocks/blocks.4/blocks.4.3/Add_output_0', width: 112, cellPx: 16 },
  { node: '/blocks/blocks.5/blocks.5.4/Add_output_0', width: 192, cellPx: 32 },
];

/** A view costs the teacher as much as the learner, so it sees only the first of each batch. */
export const TAUGHT_PER_BATCH = 16;
