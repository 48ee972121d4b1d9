import { upgraded } from './upgrade.js';

// Firestore refuses nested arrays, so a GeoJSON Polygon is stored as rings of points, outer first.
const toRings = (polygon) => ({
  rings: polygon.coordinates.map((ring) => ({ points: ring.map(([lng, lat]) => ({ lng, lat })) })),
});

const toPolygon = ({ rings }) => ({
  type: 'Polygon',
  coordinates: rings.map(({ points }) => points.map(({ lng, lat }) => [lng, lat])),
});

/** Some or all of a record's fields, as Firestore holds them. */
export const toStored = (fields) =>
  fields.boundary ? { ...fields, boundary: toRings(fields.boundary) } : fields;

/** A Firestore document as the plain JSON record that the rest of the code uses. */
export function fromStored(workspaceId, snapshot) {
  const data = snapshot.data();
  const record = { ...data, id: snapshot.id, workspaceId };
  if (data.boundary) record.boundary = toPolygon(data.boundary);
  if (data.updatedAt) record.updatedAt = data.updatedAt.toDate().toISOString();
  return upgraded(snapshot.ref.parent.id, record);
}
