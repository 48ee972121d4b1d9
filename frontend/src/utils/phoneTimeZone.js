export const phoneTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
