import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { palette, tones } from '../../constants/colors';

const HEIGHT = 72;
const DOT_RADIUS = 4;
const INSET = DOT_RADIUS + 1;

/** A filled line through `points`, whose `across` and `up` run from 0 to 1. */
export default function TrendLine({ points, tone, style }) {
  const [width, setWidth] = useState(0);
  const { mark, tint } = tones[tone];
  const xOf = (across) => INSET + across * (width - 2 * INSET);
  const yOf = (up) => HEIGHT - INSET - up * (HEIGHT - 2 * INSET);
  const line = points.map(({ across, up }) => `${xOf(across)},${yOf(up)}`).join(' ');

  return (
    <View style={style} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        <Polygon points={`${xOf(0)},${yOf(0)} ${line} ${xOf(1)},${yOf(0)}`} fill={tint} />
        {[0, 1].map((up) => (
          <Line key={up} x1={0} x2={width} y1={yOf(up)} y2={yOf(up)} stroke={palette.edge} />
        ))}
        <Polyline points={line} fill="none" stroke={mark} strokeWidth={2} />
        {points.map(({ across, up }) => (
          <Circle key={across} cx={xOf(across)} cy={yOf(up)} r={DOT_RADIUS} fill={mark} />
        ))}
      </Svg>
    </View>
  );
}
