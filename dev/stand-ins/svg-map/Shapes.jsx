import { DOT, LINE_WIDTH } from '@leafwall/frontend/src/components/map/mapLook';
import { palette } from '@leafwall/frontend/src/constants/colors';
import { Circle, G, Path } from 'react-native-svg';

const FINE_LINES_PER_SQUARE = 5;

function gridPath({ width, height }, [anchorX, anchorY], step) {
  const along = (anchor, side) =>
    Array.from({ length: side / step + 2 }, (_, index) => (anchor % step) + index * step);
  const upright = along(anchorX, width).map((x) => `M${x} 0V${height}`);
  const level = along(anchorY, height).map((y) => `M0 ${y}H${width}`);
  return [...upright, ...level].join('');
}

/** Survey paper whose squares match the scale bar, and the map's shapes on it. */
export default function Shapes({ viewport, gridAnchor, squarePx, areas, lines, dots }) {
  const pixelText = (corner) => viewport.toPixels(corner).map((pixel) => pixel.toFixed(1));
  const linePath = (corners) => `M${corners.map(pixelText).join('L')}`;
  const ringsOf = ({ type, coordinates }) =>
    type === 'Polygon' ? coordinates : coordinates.flat();
  const grid = (step) => gridPath(viewport, viewport.toPixels(gridAnchor), step);

  return (
    <G strokeLinejoin="round" fill="none">
      <Path d={grid(squarePx / FINE_LINES_PER_SQUARE)} stroke={palette.lime} opacity={0.06} />
      <Path d={grid(squarePx)} stroke={palette.lime} opacity={0.14} />
      {areas.map(({ id, geometry, color, opacity = 1, outline }) => (
        <Path
          key={id}
          d={ringsOf(geometry).map(linePath).join('')}
          fill={color}
          fillRule="evenodd"
          opacity={opacity}
          stroke={outline ?? color}
        />
      ))}
      {lines.map(({ id, coordinates, color, dashed }) => (
        <Path
          key={id}
          d={linePath(coordinates)}
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={dashed ? [LINE_WIDTH, 3 * LINE_WIDTH] : undefined}
        />
      ))}
      {dots.map(({ id, point, color }) => {
        const [x, y] = viewport.toPixels(point.coordinates);
        return (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={DOT.radius}
            fill={color}
            stroke={DOT.rim}
            strokeWidth={DOT.rimWidth}
          />
        );
      })}
    </G>
  );
}
