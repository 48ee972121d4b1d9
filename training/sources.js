/** The networks never learn from these, so that they can stand for a stranger's photos in calibration. */
export const UNSEEN_SOURCES = ['inat', 'citrusuat', 'bdpapayaleaf', 'moral2021'];

/** Nearly each of their photos is by a different photographer, so they count for more. */
export const VARIED_SOURCES = ['plantdoc', 'inat'];
