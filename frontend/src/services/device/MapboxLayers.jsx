import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { DOT, LINE_WIDTH } from '../../components/map/mapLook';
import { palette } from '../../constants/colors';
import { typeScale } from '../../constants/metrics';

const feature = (geometry, properties) => ({ type: 'Feature', geometry, properties });
const collection = (features) => ({ type: 'FeatureCollection', features });

const areaFeature = ({ geometry, color, opacity = 1, outline }) =>
  feature(geometry, { color, opacity, outline });

const lineFeature = ({ coordinates, color, dashed = false }) =>
  feature({ type: 'LineString', coordinates }, { color, dashed });

const dotFeature = ({ point, color, label = '' }) => feature(point, { color, label });

// A ring of one or two corners, still being drawn, is not valid GeoJSON.
const isSurface = ({ geometry }) =>
  geometry.type !== 'Polygon' || geometry.coordinates[0].length >= 4;

export default function MapboxLayers({ areas, lines, dots }) {
  return (
    <>
      <ShapeSource id="areas" shape={collection(areas.filter(isSurface).map(areaFeature))}>
        <FillLayer id="areaFills" style={layers.areaFill} />
        <LineLayer id="areaOutlines" filter={['has', 'outline']} style={layers.areaOutline} />
      </ShapeSource>
      <ShapeSource id="lines" shape={collection(lines.map(lineFeature))}>
        <LineLayer id="solidLines" filter={['==', ['get', 'dashed'], false]} style={layers.line} />
        <LineLayer
          id="dashedLines"
          filter={['==', ['get', 'dashed'], true]}
          style={layers.dashes}
        />
      </ShapeSource>
      <ShapeSource id="dots" shape={collection(dots.map(dotFeature))}>
        <CircleLayer id="dotDiscs" style={layers.dot} />
      </ShapeSource>
      {/* A source waits for its labels' letters, which need the network. So the dots have their own. */}
      <ShapeSource id="labels" shape={collection(dots.map(dotFeature))}>
        <SymbolLayer id="dotLabels" style={layers.dotLabel} />
      </ShapeSource>
    </>
  );
}

const line = { lineColor: ['get', 'color'], lineWidth: LINE_WIDTH, lineJoin: 'round' };

const layers = {
  areaFill: { fillColor: ['get', 'color'], fillOpacity: ['get', 'opacity'] },
  areaOutline: { lineColor: ['get', 'outline'], lineWidth: 1 },
  line,
  dashes: { ...line, lineDasharray: [2, 2] },
  dot: {
    circleColor: ['get', 'color'],
    circleRadius: DOT.radius,
    circleStrokeColor: DOT.rim,
    circleStrokeWidth: DOT.rimWidth,
  },
  dotLabel: {
    textField: ['get', 'label'],
    textSize: typeScale.badge.fontSize,
    textAnchor: 'top',
    textOffset: [0, 0.8],
    textColor: palette.ink,
    textHaloColor: palette.surface,
    textHaloWidth: 2,
  },
};
