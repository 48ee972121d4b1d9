import { checkFieldCount } from '@leafwall/core/geo/importLimits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

function refuse() {
  throw new Refusal('imports.brokenFile', { format: 'KML' });
}

function isPosition(text) {
  const numbers = text.split(',');
  return (
    [2, 3].includes(numbers.length) &&
    numbers.every((part) => part !== '' && Number.isFinite(Number(part)))
  );
}

// togeojson silently leaves out a corner that it cannot read, even "11.3, 43.4" with its space.
function tidyCoordinates(element) {
  const positions = element.textContent.trim().replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  if (positions !== '' && !positions.split(' ').every(isPosition)) {
    throw new Refusal('imports.badCoordinates');
  }
  element.textContent = positions;
}

export function readKml(text) {
  // xmldom accepts a file that is cut short, and would return only the fields before the cut.
  if (!/<\/(kml:)?kml\s*>/.test(text)) refuse();
  // Parsed KML takes 30 times the memory of its text, so a whole land register must stop here.
  checkFieldCount(text.match(/<(kml:)?Polygon[\s>]/g)?.length ?? 0);
  const parser = new DOMParser({ errorHandler: { warning() {}, error() {}, fatalError: refuse } });
  const document = parser.parseFromString(text.replace(/(<\/?)kml:/g, '$1'), 'text/xml');
  Array.from(document.getElementsByTagName('coordinates')).forEach(tidyCoordinates);
  return { crs: null, features: kml(document).features };
}
