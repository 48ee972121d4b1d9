import { childrenNamed, parseXml } from './xml.js';

// ISO 11783-10: a field (PFD) has polygons (PLN) of lines (LSG) of points (PNT), and attributes
// are named A, B, C and so on. GDAL has no reader for it.
const FIELD_BOUNDARY = ['1'];
/** Water, a building, a road and an obstacle. */
const UNPLANTED = ['3', '4', '5', '6'];
const OUTER_RING = ['1'];
const HOLE = ['2'];

const ofType = (parent, name, types) =>
  childrenNamed(parent, name).filter(({ attribs }) => types.includes(attribs.A));

const ringsIn = (polygon, types) =>
  ofType(polygon, 'LSG', types).map((line) =>
    childrenNamed(line, 'PNT').map(({ attribs: { C: lat, D: lng } }) =>
      [lng, lat].map((degrees) => Number(degrees || NaN)),
    ),
  );

function namesById(elements) {
  return new Map(elements.map(({ attribs }) => [attribs.A, attribs.B]));
}

export function readTaskData(text) {
  const root = parseXml(text, 'ISOXML');
  const named = childrenNamed(root, 'CTR', 'FRM', 'CTP');
  const names = namesById([...named, ...named.flatMap((crop) => childrenNamed(crop, 'CVT'))]);

  const features = childrenNamed(root, 'PFD').map((field) => {
    const { B: code, C: name, E: customer, F: farm, G: crop, H: variety } = field.attribs;
    const boundaries = ofType(field, 'PLN', FIELD_BOUNDARY).map((polygon) => [
      ...ringsIn(polygon, OUTER_RING),
      ...ringsIn(polygon, HOLE),
    ]);
    return {
      properties: {
        name,
        code,
        customer: names.get(customer),
        farm: names.get(farm),
        crop: names.get(crop),
        variety: names.get(variety),
      },
      geometry: { type: 'MultiPolygon', coordinates: boundaries },
    };
  });

  // These have no name, so each becomes a hole of the field that it lies in.
  const unplanted = childrenNamed(root, 'PFD')
    .flatMap((field) => ofType(field, 'PLN', UNPLANTED))
    .map((polygon) => ({
      geometry: { type: 'Polygon', coordinates: ringsIn(polygon, OUTER_RING) },
    }));
  return { features: [...features, ...unplanted], count: features.length + unplanted.length };
}
