import { M2_PER_HA } from '@leafwall/core/geo/area.js';
import { create } from 'xmlbuilder2';
import { exportedRates } from './exportedRates.js';
import { codeOf, DEGREE_DIGITS, NO_RATE_CODE, taskGrid } from './taskGrid.js';

// ISO 11783-10 names its elements with three letters and their attributes A, B, C and so on.
// Version 3 is written because version 4 terminals read it too.
const HEADER = {
  VersionMajor: 3,
  VersionMinor: 3,
  ManagementSoftwareManufacturer: 'Leafwall',
  ManagementSoftwareVersion: '1',
  DataTransferOrigin: 1,
};
const GRID_FILE = 'GRD00001';
const GRID_OF_ZONE_CODES = 1;
const POSITION_LOST_CODE = 4;
const TASK_PLANNED = 1;
const FIELD_BOUNDARY = 1;
const RING_TYPE = { outer: 1, hole: 2 };
const PLAIN_POINT = 2;
/** DDI 0001 is the volume to apply, in 0.01 mm³/m². One L/ha is 10,000 of those. */
const VOLUME_RATE = { ddi: '0001', perLHa: 10000 };
const NAME_LENGTH = 32;

// xmlbuilder2 would take text such as "&lt;" in a name for markup, unless its "&" is escaped.
const designator = (name) => [...name].slice(0, NAME_LENGTH).join('').replaceAll('&', '&amp;');
const degrees = (value) => value.toFixed(DEGREE_DIGITS);

function addField(root, plot) {
  const areaM2 = Math.round(plot.areaHa * M2_PER_HA);
  const polygon = root
    .ele('PFD', { A: 'PFD1', C: designator(plot.name), D: areaM2, E: 'CTR1', F: 'FRM1' })
    .ele('PLN', { A: FIELD_BOUNDARY });
  plot.boundary.coordinates.forEach((ring, index) => {
    const line = polygon.ele('LSG', { A: index === 0 ? RING_TYPE.outer : RING_TYPE.hole });
    for (const [lng, lat] of ring) {
      line.ele('PNT', { A: PLAIN_POINT, C: degrees(lat), D: degrees(lng) });
    }
  });
}

function addTask(root, plot, map, grid) {
  const task = root.ele('TSK', {
    A: 'TSK1',
    B: designator(plot.name),
    C: 'CTR1',
    D: 'FRM1',
    E: 'PFD1',
    G: TASK_PLANNED,
    I: POSITION_LOST_CODE,
    J: NO_RATE_CODE,
  });

  function addZone(code, name, waterLHa) {
    const rate = Math.round(waterLHa * VOLUME_RATE.perLHa);
    const zone = task.ele('TZN', { A: code, B: name });
    zone.ele('PDV', { A: VOLUME_RATE.ddi, B: rate, C: 'PDT1', E: 'VPN1' });
  }
  const baseDose = map.zones.find(({ zone }) => zone === 'medium') ?? map.zones[0];
  addZone(NO_RATE_CODE, 'outside', 0);
  for (const zone of map.zones) addZone(codeOf(zone), zone.zone, exportedRates(zone).waterLHa);
  addZone(POSITION_LOST_CODE, 'position lost', exportedRates(baseDose).waterLHa);

  task.ele('GRD', {
    A: degrees(grid.south),
    B: degrees(grid.west),
    C: degrees(grid.cellNorth),
    D: degrees(grid.cellEast),
    E: grid.columns,
    F: grid.rows,
    G: GRID_FILE,
    H: grid.codes.length,
    I: GRID_OF_ZONE_CODES,
  });
}

export function writeFiles({ maps: [map], plot, workspace }) {
  const grid = taskGrid(map.zones, plot.boundary);
  const root = create({ encoding: 'UTF-8', invalidCharReplacement: '' }).ele(
    'ISO11783_TaskData',
    HEADER,
  );
  root.ele('CTR', { A: 'CTR1', B: designator(workspace.name) });
  root.ele('FRM', { A: 'FRM1', B: designator(workspace.name), I: 'CTR1' });
  addField(root, plot);
  // The rates are litres of tank mix, so the name must not read as the neat product.
  root.ele('PDT', { A: 'PDT1', B: designator(`Mix ${map.spray.productName ?? ''}`.trim()) });
  addTask(root, plot, map, grid);
  root.ele('VPN', { A: 'VPN1', B: 0, C: 1 / VOLUME_RATE.perLHa, D: 1, E: 'L/ha' });

  return {
    'TASKDATA/TASKDATA.XML': Buffer.from(root.end({ prettyPrint: true })),
    [`TASKDATA/${GRID_FILE}.BIN`]: grid.codes,
  };
}
