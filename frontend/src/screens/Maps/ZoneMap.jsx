import { readyScans } from '@leafwall/core/canopy/canopy.js';
import { placedScansOfMap } from '@leafwall/core/maps/mapBasis.js';
import PlotMap from '../../components/map/PlotMap';
import { palette } from '../../constants/colors';
import { usePlot } from '../../hooks/plots/usePlot';
import { zoneColor } from './zoneColor';

/** A map's zones and the scans behind it. With no map, it shows where the plot has been scanned. */
export default function ZoneMap({ map, zones, scans }) {
  const plot = usePlot();
  const shownScans = map ? placedScansOfMap(map, plot, scans) : readyScans(scans, plot);
  const areas = zones.map(({ index, geometry }) => ({
    id: `zone${index}`,
    geometry,
    color: zoneColor(map, index),
    outline: map.kind === 'prescription' ? palette.ink : undefined,
  }));
  const points = shownScans.map(({ id, location }) => ({
    id,
    point: location,
    color: palette.ink,
  }));
  return <PlotMap boundary={plot.boundary} areas={areas} points={points} />;
}
