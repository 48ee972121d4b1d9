import { formOf } from '../canopy/plotForm.js';
import { roundDown, roundUp } from '../units/roundDown.js';
import { advisedSpeeds, usualSpeedKmH, workingWidthM } from './driving.js';
import { exceeds } from './labelFaults.js';
import { flowAt, nozzlesOf, pressureFor, pressureRange } from './nozzles.js';

/** Driving slower than this share of the usual speed is worse than changing the nozzles. */
const LEAST_SPEED_SHARE = 0.5;
/** In choosing a nozzle for a job, a plot that it cannot spray outweighs any pressure. */
const MISFIT = 1000;

/** All nozzles together. 600 is 60 minutes × 10,000 m² ÷ 1,000 m. */
const totalFlowLMin = ({ waterLHa, speedKmH, widthM }) => (waterLHa * speedKmH * widthM) / 600;

const nameOf = ({ series, colour }) => `${series} ${colour}`;
const lowest = (list, valueOf) => [...list].sort((a, b) => valueOf(a) - valueOf(b))[0];
const gapBetween = (a, b) => Math.abs(Math.log(a / b));

/** Nozzles that are shut between trees must give a hectare's water in less time. */
function gapsOf({ sprayer, plot, crownShare }) {
  if (formOf(plot) !== 'trees' || crownShare === 1) return { betweenTrees: null, openShare: 1 };
  return sprayer.shutsBetweenTrees && crownShare
    ? { betweenTrees: 'shut', openShare: crownShare }
    : { betweenTrees: 'open', openShare: 1 };
}

function settingAt(spray, speedKmH, nozzle = null) {
  const { sprayer, plot, waterLHa } = spray;
  const gaps = gapsOf(spray);
  const widthM = workingWidthM(sprayer, plot);
  const totalLMin = totalFlowLMin({ waterLHa, speedKmH, widthM }) / gaps.openShare;
  const nozzleLMin = sprayer.nozzleCount ? totalLMin / sprayer.nozzleCount : null;
  const pressureBar = nozzle && pressureFor(nozzle, nozzleLMin);
  return { ...gaps, speedKmH, totalLMin, nozzleLMin, nozzle, pressureBar, fault: null };
}

/** A nozzle's setting at the usual speed or, if its pressure is then out of range, the nearest. */
function settingWith(nozzle, spray, usual) {
  const { min, max } = pressureRange(spray.sprayer);
  const speedAt = (pressureBar) =>
    (usual.speedKmH * flowAt(nozzle, pressureBar)) / usual.nozzleLMin;
  if (exceeds(usual.speedKmH, speedAt(max))) {
    return settingAt(spray, roundDown(speedAt(max), 1), nozzle);
  }
  if (exceeds(speedAt(min), usual.speedKmH)) {
    return settingAt(spray, roundUp(speedAt(min), 1), nozzle);
  }
  return settingAt(spray, usual.speedKmH, nozzle);
}

function optionsFor(spray) {
  const usual = settingAt(spray, usualSpeedKmH(spray.sprayer, spray.plot));
  const all = nozzlesOf(spray.sprayer).map((nozzle) => settingWith(nozzle, spray, usual));
  const atUsualSpeed = all.filter(({ speedKmH }) => speedKmH === usual.speedKmH);
  return { spray, usual, all, atUsualSpeed };
}

function atAnotherSpeed({ spray, usual, all }) {
  if (all.length === 0) return usual;
  const least = LEAST_SPEED_SHARE * usual.speedKmH;
  const most = Math.max(advisedSpeeds(spray.plot).most, usual.speedKmH);
  const drivable = all.filter(({ speedKmH }) => speedKmH >= least && speedKmH <= most);
  const fault = all.at(-1).speedKmH < least ? 'nozzlesTooSmall' : 'nozzlesTooLarge';
  return (
    lowest(drivable, ({ speedKmH }) => gapBetween(speedKmH, usual.speedKmH)) ?? { ...usual, fault }
  );
}

/** How badly each nozzle suits a whole job, by its name. */
function misfitsOf(job) {
  const misfitOn = ({ spray, atUsualSpeed }, name) => {
    const setting = atUsualSpeed.find(({ nozzle }) => nameOf(nozzle) === name);
    return setting ? gapBetween(setting.pressureBar, pressureRange(spray.sprayer).best) : MISFIT;
  };
  const names = new Set(job.flatMap(({ all }) => all.map(({ nozzle }) => nameOf(nozzle))));
  return new Map(
    [...names].map((name) => [name, job.reduce((sum, one) => sum + misfitOn(one, name), 0)]),
  );
}

/**
 * How to drive each of `sprays`, given as `{ sprayer, plot, waterLHa, crownShare }`. One nozzle
 * serves as many as it can, near its best pressure, and the speed changes only where none fits.
 *
 * A setting has `speedKmH`, `totalLMin`, `nozzleLMin`, the `nozzle` and its `pressureBar`, each
 * null if the sprayer lacks what it takes, and a `fault` if its nozzles cannot give the flow.
 */
export function sprayerSettings(sprays) {
  const job = sprays.map(optionsFor);
  const misfits = misfitsOf(job);
  return job.map(
    (options) =>
      lowest(options.atUsualSpeed, ({ nozzle }) => misfits.get(nameOf(nozzle))) ??
      atAnotherSpeed(options),
  );
}
