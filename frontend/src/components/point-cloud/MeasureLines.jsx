import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polygon, Polyline } from 'react-native-svg';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import Words from '../content/Words';

const pathOf = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');
const middleOf = ([from, to]) => ({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });

function Dimension({ ends }) {
  return (
    <G stroke={palette.forest}>
      <Polyline points={pathOf(ends)} strokeWidth={6} />
      <Polyline points={pathOf(ends)} strokeWidth={3} stroke={palette.surface} />
      {ends.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={4} fill={palette.surface} strokeWidth={1.5} />
      ))}
    </G>
  );
}

/** A label `above` a point or to its left, kept inside the picture for as long as the point is. */
function Tag({ at, above, size, children }) {
  const [{ width, height }, setOwnSize] = useState({ width: 0, height: 0 });
  if (at.x < 0 || at.x > size.width || at.y < 0 || at.y > size.height) return null;

  const left = above ? at.x - width / 2 : at.x - width - space.sm;
  const top = above ? at.y - height - space.md : at.y - height / 2;
  const transform = [
    { translateX: Math.max(space.xs, Math.min(left, size.width - width - space.xs)) },
    { translateY: Math.max(space.xs, top) },
  ];
  return (
    <View
      onLayout={({ nativeEvent }) => setOwnSize(nativeEvent.layout)}
      style={[styles.tag, { transform }]}
    >
      <Words variant="badge" color={palette.ink} pinned>
        {children}
      </Words>
    </View>
  );
}

/** The measured height and thickness, drawn over the cloud along the box's `outline`. */
export default function MeasureLines({ scan, outline, size }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size.width} height={size.height}>
        <G stroke={palette.surface}>
          <Polygon points={pathOf(outline.face)} fill="none" strokeDasharray="4 4" opacity={0.6} />
          <Polygon points={pathOf(outline.section)} fill={palette.surface} fillOpacity={0.18} />
        </G>
        <Dimension ends={outline.height} />
        <Dimension ends={outline.thickness} />
      </Svg>
      <Tag at={middleOf(outline.height)} size={size}>
        {t('scans.cloud.high', { length: format.measure('length', scan.heightM) })}
      </Tag>
      <Tag above at={middleOf(outline.thickness)} size={size}>
        {scan.crownWidthM
          ? t('scans.cloud.wide', { length: format.measure('length', scan.crownWidthM) })
          : t('scans.cloud.thick', { length: format.measure('length', scan.thicknessM) })}
      </Tag>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tag: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
});
