import { daysBetween } from '@leafwall/core/time/days.js';
import { CANOPY_QUANTITIES, fromMetric } from '@leafwall/core/units/quantities.js';
import { max, mean, nice, ticks } from 'd3-array';
import { COLOURS } from './look.js';
import { surveysOf } from './surveys.js';

const HEIGHT = 118;
const INSET = { left: 38, right: 6, top: 6, bottom: 16 };
/** Keeps the first and last dots, and their dates, inside the chart. */
const END_ROOM = 22;
const DATE_ROOM = 52;
const TICKS = 4;

/** One canopy measure over time: a dot for each scan, and a line through each survey's mean. */
export function trendChart(scans, measure, width, format) {
  const valueOf = (scan) => fromMetric(CANOPY_QUANTITIES[measure], scan[measure], format.units);
  const measured = scans.filter((scan) => scan[measure] !== null);
  const [, top] = nice(0, max(measured, valueOf) || 1, TICKS);

  const [left, right, foot] = [INSET.left, width - INSET.right, HEIGHT - INSET.bottom];
  const [firstDay, lastDay] = [scans[0].day, scans.at(-1).day];
  const dayWidth = (right - left - 2 * END_ROOM) / daysBetween(firstDay, lastDay);
  const x = (day) => left + END_ROOM + daysBetween(firstDay, day) * dayWidth;
  const y = (value) => foot - (value / top) * (foot - INSET.top);

  const labelledDays = [];
  for (const day of new Set(measured.map((scan) => scan.day).reverse())) {
    if (labelledDays.every((later) => x(later) - x(day) > DATE_ROOM)) labelledDays.push(day);
  }
  const dateStyle = firstDay.slice(0, 4) === lastDay.slice(0, 4) ? 'short' : 'full';

  const gridLine = (value) =>
    `<path d="M${left} ${y(value)}H${right}" stroke="${COLOURS.edge}" stroke-width="0.6"/>
    <text x="${left - 4}" y="${y(value) + 2.5}" text-anchor="end">${format.number(value, 2, 0)}</text>`;
  const date = (day) =>
    `<text x="${x(day)}" y="${HEIGHT - 4}" text-anchor="middle">${format.day(day, dateStyle)}</text>`;
  const dot = (scan) =>
    `<circle cx="${x(scan.day)}" cy="${y(valueOf(scan))}" r="2" fill="${COLOURS.green}" fill-opacity="0.55"/>`;
  const middleOf = (survey) => [mean(survey, ({ day }) => x(day)), y(mean(survey, valueOf))];
  const line = surveysOf(measured).map(middleOf).join(' ');

  const shapes = [
    ...ticks(0, top, TICKS).map(gridLine),
    ...labelledDays.map(date),
    `<polyline points="${line}" fill="none" stroke="${COLOURS.green}" stroke-width="1.4" stroke-linejoin="round"/>`,
    ...measured.map(dot),
  ];
  return {
    svg: `<svg width="${width}" height="${HEIGHT}" font-size="7.5" fill="${COLOURS.inkMuted}">${shapes.join('')}</svg>`,
    width,
  };
}
