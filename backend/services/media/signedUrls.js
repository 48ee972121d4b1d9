/** Long enough for one file on a poor connection. A URL cannot be withdrawn before it expires. */
export const SIGNED_URL_LIFETIME_S = 10 * 60;
