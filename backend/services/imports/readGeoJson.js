import { Refusal } from '@leafwall/core/records/Refusal.js';

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('imports.brokenFile', { format: 'GeoJSON' });
  }
}

// RFC 7946 dropped the `crs` member, but QGIS and land registers still write it, as a name such as
// "urn:ogc:def:crs:EPSG::25832" or, in older files, as a bare code.
function crsOf({ crs }) {
  const name = String(crs?.properties?.name ?? `EPSG:${crs?.properties?.code}`);
  const code = /EPSG.*[:/](\d+)$/i.exec(name)?.[1];
  return code ? `EPSG:${code}` : null;
}

function featuresOf(json) {
  if (Array.isArray(json)) return json;
  if (Array.isArray(json.features)) return json.features;
  if (json.type === 'Feature') return [json];
  return json.coordinates || json.geometries ? [{ geometry: json }] : [];
}

export function readGeoJson(text) {
  const json = parse(text);
  return { crs: crsOf(json), features: featuresOf(json) };
}
