/** The failure that the server stored on a scan or an observation. */
export const failureOf = ({ error, errorValues }) => ({ reason: error, values: errorValues });
