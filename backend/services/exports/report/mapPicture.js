import { boundsOf, middleOf } from '@leafwall/core/geo/bounds.js';
import { localPlane } from '@leafwall/core/geo/localPlane.js';
import { fromMetric, toMetric } from '@leafwall/core/units/quantities.js';
import { tickStep } from 'd3-array';
import { COLOURS, TONES } from './look.js';

const INSET = 14;
/** The strip under the plot that holds the scale bar and the north arrow. */
const FOOT = 18;

function scaleBar(pointsPerM, { width, height }, format) {
  const acrossPicture = fromMetric('distance', width / pointsPerM, format.units);
  const lengthM = toMetric('distance', tickStep(0, acrossPicture, 5), format.units);
  const length = lengthM * pointsPerM;
  return `<path d="M${INSET} ${height - 14}v4h${length}v-4" fill="none" stroke="${COLOURS.ink}"/>
    <text x="${INSET + length + 4}" y="${height - 10}">${format.measure('distance', lengthM)}</text>`;
}

const northArrow = ({ width, height }) =>
  `<path d="M${width - INSET - 4} ${height - 21}l4 11l-4-3l-4 3z"/>
  <text x="${width - INSET - 16}" y="${height - 10}">N</text>`;

/** A plot to scale, north up, with `areas` ({ geometry, colour }) and scan `points` on it. */
export function mapPicture({ boundary, areas = [], points = [] }, { width, height }, format) {
  const bounds = boundsOf(boundary.coordinates[0]);
  const { toMetres } = localPlane(middleOf(bounds));
  const [halfWidthM, halfHeightM] = toMetres(bounds.slice(2));
  const [middleX, middleY] = [width / 2, (height - FOOT) / 2];
  const pointsPerM = Math.min((middleX - INSET) / halfWidthM, (middleY - INSET) / halfHeightM);

  function onPage(position) {
    const [eastM, northM] = toMetres(position);
    return [middleX + eastM * pointsPerM, middleY - northM * pointsPerM].map((at) => at.toFixed(2));
  }
  const outline = (rings) => rings.map((ring) => `M${ring.map(onPage).join(' ')}z`).join('');
  const filled = (rings, colour) =>
    `<path d="${outline(rings)}" fill="${colour}" fill-rule="evenodd" stroke="${colour}" stroke-width="0.2"/>`;
  const dot = ([x, y]) =>
    `<circle cx="${x}" cy="${y}" r="2.2" fill="${COLOURS.paper}" stroke="${COLOURS.ink}" stroke-width="0.8"/>`;

  const shapes = [
    `<rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="6" fill="none" stroke="${COLOURS.edge}"/>`,
    filled(boundary.coordinates, TONES.good.fillColor),
    ...areas.flatMap(({ geometry, colour }) =>
      geometry.coordinates.map((rings) => filled(rings, colour)),
    ),
    `<path d="${outline(boundary.coordinates)}" fill="none" stroke="${COLOURS.forest}" stroke-width="1.2"/>`,
    ...points.map((point) => dot(onPage(point.coordinates))),
    scaleBar(pointsPerM, { width, height }, format),
    northArrow({ width, height }),
  ];
  return {
    svg: `<svg width="${width}" height="${height}" font-size="7.5" fill="${COLOURS.ink}">${shapes.join('')}</svg>`,
    width,
  };
}
