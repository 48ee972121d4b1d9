import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useServices } from '../../hooks/useServices';
import IconButton from '../buttons/IconButton';
import Words from '../content/Words';
import { boxOnScreen, canopyBox } from './canopyBox';
import MeasureLines from './MeasureLines';
import { cameraAt, OPENING_VIEWPOINT, slid, turned, zoomed } from './viewpoint';

const ZOOM_STEP = 1.5;

const turnAndPinch = (move) =>
  Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        const dragged = numberOfPointers > 1 ? slid : turned;
        move((from) => dragged(from, changeX, changeY));
      }),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move((from) => zoomed(from, scaleChange))),
  );

/** A scan's cloud with its measures drawn on. `covered` is the strip hidden along its foot. */
export default function CloudViewer({ cloud, scan, size, covered }) {
  const { t } = useTranslation();
  const { CloudSurface } = useServices();
  const [viewpoint, setViewpoint] = useState(OPENING_VIEWPOINT);
  const gesture = useMemo(() => turnAndPinch(setViewpoint), []);
  const box = canopyBox(scan);
  const camera = cameraAt(viewpoint, box, size);

  const button = (icon, label, target) => (
    <IconButton
      icon={icon}
      label={label}
      color={palette.lime}
      onPress={() => setViewpoint(target)}
    />
  );

  return (
    <View style={size}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('scans.cloud.label')} collapsable={false}>
          <CloudSurface
            key={`${size.width}x${size.height}`}
            cloud={cloud}
            camera={camera}
            style={size}
          />
          <MeasureLines scan={scan} outline={boxOnScreen(box, camera, size)} size={size} />
        </View>
      </GestureDetector>
      {viewpoint === OPENING_VIEWPOINT && (
        <Words variant="caption" color={palette.lime} pinned style={styles.hint}>
          {t('scans.cloud.hint')}
        </Words>
      )}
      <View style={[styles.buttons, { bottom: covered + space.xs }]}>
        {button('remove', t('scans.cloud.zoomOut'), zoomed(viewpoint, 1 / ZOOM_STEP))}
        {button('add', t('scans.cloud.zoomIn'), zoomed(viewpoint, ZOOM_STEP))}
        {button('scan-outline', t('scans.cloud.reset'), OPENING_VIEWPOINT)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: space.sm, left: space.lg, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    left: space.xs,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: palette.forest,
  },
});
