import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readTaskData } from '../../../tests/support/server/taskData.mjs';
import { plotFeature, run, select } from './tools.mjs';

const TASK_FILES = ['TASKDATA/TASKDATA.XML', 'TASKDATA/GRD00001.BIN'];
/** A point about 2 m inside a zone, clear of the edge of the task's 1 m cells. */
const INNER_POINT = 'ST_PointOnSurface(ST_Buffer(geometry, -0.00002))';

export const DOCUMENT_CHECKS = {
  'the ISOXML task gives each zone the rate of its Shapefile'(file) {
    run('xmllint', '--nonet', '--noout', file('TASKDATA.XML'));
    const task = readTaskData(
      Object.fromEntries(TASK_FILES.map((name) => [name, readFileSync(file(name))])),
    );
    const zones = select(
      `WATER_L_HA, X(${INNER_POINT}) AS lng, Y(${INNER_POINT}) AS lat`,
      file('prescription.shp'),
    );
    for (const { WATER_L_HA, lng, lat } of zones)
      assert.equal(task.waterLHaAt([lng, lat]), WATER_L_HA);
  },

  'the CSV has one row for each scan point'(file) {
    const rowsOf = (ending) => select('plot AS name, scan_id AS scan', file(ending));
    assert.deepEqual(rowsOf('scans.csv'), rowsOf('scans.shp'));
  },

  "the PDF draws without fault, and holds the plot's name and rates"(file) {
    run('pdftoppm', ['-r', 20], file('.pdf'), file('page'));
    const text = run('pdftotext', file('.pdf'), '-');
    assert.ok(text.includes(plotFeature(file).properties.name), 'The name is missing.');
    for (const { WATER_L_HA } of select('WATER_L_HA', file('prescription.shp'))) {
      const rate = `${Math.floor(WATER_L_HA)}L/ha`;
      assert.ok(text.replace(/[.,\s]/g, '').includes(rate), `${rate} is missing.`);
    }
  },
};

export const SCHEMA_CHECKS = {
  'the ISOXML task passes the schema of version 3'(file, xsdFolder) {
    const schema = path.join(xsdFolder, 'ISO11783_TaskFile_V3-3.xsd');
    run('xmllint', '--nonet', '--noout', ['--schema', schema], file('TASKDATA.XML'));
  },
};
