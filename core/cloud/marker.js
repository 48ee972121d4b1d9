/** The scale marker, ArUco DICT_4X4_50 id 0, row by row with its border. `#` is a black cell. */
export const MARKER_ROWS = ['######', '#.#..#', '##.#.#', '###..#', '###.##', '######'];
