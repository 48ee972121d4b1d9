export function periodText({ from, to }, t, format) {
  const days = { from: format.day(from), to: format.day(to) };
  if (from) return t(to ? 'report.period.between' : 'report.period.since', days);
  return t(to ? 'report.period.until' : 'report.period.all', days);
}

export function positionText({ coordinates: [lng, lat] }) {
  // Points and signs in every language, so that it can be typed into any map.
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
