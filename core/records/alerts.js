/** How long a finished scan is news. It outlasts the gaps between a phone's background runs. */
export const SCAN_ALERT_HOURS = 72;
