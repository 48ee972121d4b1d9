import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** What a program prints. A warning about the file counts as a failure. */
export function run(program, ...args) {
  const { error, status, stdout, stderr } = spawnSync(program, args.flat().map(String), {
    encoding: 'utf8',
  });
  assert.ifError(error);
  assert.ok(status === 0 && !/warning|error/i.test(stderr), `${program}: ${stderr}`);
  return stdout;
}

export const assertNear = (actual, expected, tolerance) =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );

/** The rows of an SQL `selection` from a vector file. */
export function select(selection, file) {
  const sql = `SELECT ${selection} FROM "${path.parse(file).name}"`;
  const json = run(
    'ogr2ogr',
    ['-f', 'GeoJSON', '/vsistdout/', file],
    ['-dialect', 'sqlite', '-sql', sql],
  );
  const { features } = JSON.parse(json);
  assert.ok(features.length > 0, `${file} is empty`);
  return features.map(({ properties }) => properties);
}

export const plotFeature = (file) => JSON.parse(readFileSync(file('boundary.geojson')));

/** One band's cells as [easting, northing, value], row by row from the north-west. */
export const cellsOf = (raster, band = 1) =>
  run('gdal_translate', ['-q', '-of', 'XYZ', '-b', band], raster, '/vsistdout/')
    .trim()
    .split('\n')
    .map((line) => line.split(' ').map(Number));
