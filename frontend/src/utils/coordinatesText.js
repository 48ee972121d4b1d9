/** A GeoJSON Point to about a metre, and as map apps read it in every language. */
export const coordinatesText = ({ coordinates: [lng, lat] }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
