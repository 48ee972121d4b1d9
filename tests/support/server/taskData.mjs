import { DOMParser } from '@xmldom/xmldom';

const UNITS_PER_L_HA = 10000;

/** Reads the unzipped files of an ISOXML task as a terminal would. */
export function readTaskData(files) {
  const text = new TextDecoder().decode(files['TASKDATA/TASKDATA.XML']);
  const document = new DOMParser().parseFromString(text, 'text/xml');
  const attribute = (tag, name, within = document) =>
    within.getElementsByTagName(tag)[0].getAttribute(name);

  function waterLHaOfZone(code) {
    const zones = Array.from(document.getElementsByTagName('TZN'));
    const zone = zones.find((candidate) => candidate.getAttribute('A') === String(code));
    return Number(attribute('PDV', 'B', zone)) / UNITS_PER_L_HA;
  }

  const codes = files[`TASKDATA/${attribute('GRD', 'G')}.BIN`];
  const [south, west, cellNorth, cellEast, columns] = [...'ABCDE'].map((name) =>
    Number(attribute('GRD', name)),
  );

  function waterLHaAt([lng, lat]) {
    const row = Math.floor((lat - south) / cellNorth);
    return waterLHaOfZone(codes[row * columns + Math.floor((lng - west) / cellEast)]);
  }

  return { attribute, waterLHaOfZone, waterLHaAt };
}
