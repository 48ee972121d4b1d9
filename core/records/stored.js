import { upgraded } from './upgrade.js';

// Firestore refuses nested arrays, so a GeoJSON Polygon is stored as rings of points, outer first.
const toRings = (polygon) => ({
  rings: polygon.coordinates.map((ring) => ({ points: ring.map(([lng, lat]) => ({ lng, lat })) })),
});

const toPolygon = ({ rings }) => ({
  type: 'Polygon',
  coordinates: rings.map(({ points }) => points.map(({ lng, lat }) => [lng, lat])),
});

// A register's time goes on decoding fields, and many of a product's 30 are blank. Those that are
// left out read as null again.
const withoutBlanks = (product) =>
  Object.fromEntries(Object.entries(product).filter(([, value]) => value !== null));

/** Some or all of a record's fields, as Firestore holds them. */
export const toStored = (fields) => ({
  ...fields,
  ...(fields.boundary && { boundary: toRings(fields.boundary) }),
  ...(fields.products && { products: fields.products.map(withoutBlanks) }),
});

/** A Firestore document as the plain JSON record that the rest of the code uses. */
export function fromStored(workspaceId, snapshot) {
  const data = snapshot.data();
  const record = { ...data, id: snapshot.id, workspaceId };
  if (data.boundary) record.boundary = toPolygon(data.boundary);
  if (data.updatedAt) record.updatedAt = data.updatedAt.toDate().toISOString();
  return upgraded(snapshot.ref.parent.id, record);
}
