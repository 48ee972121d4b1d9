import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import TextLink from '../buttons/TextLink';
import Words from '../content/Words';

const HOLD_MS = 1000;

/**
 * Shows its children or, once they are `removed`, a `message` with Undo. It keeps their height for a
 * moment, so that the second half of a double tap does not land on the next item. `atFoot` is for
 * a card that is removed from its foot: Undo appears there, and the height stays.
 */
export default function UndoSlot({ removed, message, onUndo, atFoot, children }) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  useAnnouncement(removed && message);

  useEffect(() => {
    if (!removed || atFoot) return;
    const timer = setTimeout(() => setHeight(0), HOLD_MS);
    return () => clearTimeout(timer);
  }, [removed, atFoot]);

  return removed ? (
    <View
      key="removed"
      aria-live="polite"
      style={[styles.slot, atFoot && styles.atFoot, { minHeight: height }]}
    >
      <Words>{message}</Words>
      <TextLink label={t('common.undo')} onPress={onUndo} />
    </View>
  ) : (
    <View key="shown" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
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
