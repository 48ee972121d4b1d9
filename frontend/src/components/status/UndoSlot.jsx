import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import TextLink from '../buttons/TextLink';
import Words from '../content/Words';

const DOUBLE_TAP_MS = 700;

function Removed({ message, height, atFoot, onUndo }) {
  const { t } = useTranslation();
  const [settled, setSettled] = useState(false);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const minHeight = settled && !atFoot ? 0 : height;
  return (
    <View aria-live="polite" style={[styles.slot, atFoot && styles.atFoot, { minHeight }]}>
      <Words>{message}</Words>
      <TextLink label={t('common.undo')} disabled={!settled} onPress={onUndo} />
    </View>
  );
}

/**
 * Shows its children or, once they are `removed`, a `message` with Undo. It keeps their height for a
 * moment, so that the second half of a double tap does not land on the next item. `atFoot` is for a
 * card that is removed from its foot: Undo appears there, and the height stays.
 */
export default function UndoSlot({ removed, children, ...whenRemoved }) {
  const [height, setHeight] = useState(0);
  if (removed) return <Removed height={height} {...whenRemoved} />;
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    borderRadius: radius.card,
    backgroundColor: tones.neutral.tint,
  },
  atFoot: { justifyContent: 'flex-end' },
});
