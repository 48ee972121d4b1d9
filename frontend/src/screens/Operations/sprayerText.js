export const sprayerText = ({ name, type }, t) => name ?? t(`terms.sprayer.${type}`);
