import { hasPassed } from '@leafwall/core/time/hours.js';
import { Path, Rect, Svg } from 'react-native-svg';
import { palette, tones } from '../../constants/colors';
import { RATINGS } from './ratings';

const HEIGHT = 28;
const HOUR_WIDTH = 12;
const GAP = 2;

// One path, because separate rectangles leave hairlines between them.
const nightOutline = (hours) =>
  hours
    .map(({ night }, position) =>
      night ? `M${position * HOUR_WIDTH} 0h${HOUR_WIDTH}v${HEIGHT}h-${HOUR_WIDTH}z` : '',
    )
    .join('');

/** A day's hours as bars. Night is shaded, and hours that have passed are grey. */
export default function SprayStrip({ hours, now }) {
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${hours.length * HOUR_WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={nightOutline(hours)} fill={palette.edge} />
      {hours.map((hour, position) => {
        const { tone, barShare } = RATINGS[hour.rating];
        const passed = hasPassed(hour, now);
        return (
          <Rect
            key={hour.time}
            testID={`hour-${hour.time}`}
            x={position * HOUR_WIDTH + GAP / 2}
            y={HEIGHT * (1 - barShare)}
            width={HOUR_WIDTH - GAP}
            height={HEIGHT * barShare}
            rx={2}
            fill={tones[passed ? 'neutral' : tone].mark}
            opacity={passed ? 0.45 : 1}
          />
        );
      })}
    </Svg>
  );
}
