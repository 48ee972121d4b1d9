import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useSyncState } from '../../hooks/data/useSyncState';
import Touchable from '../buttons/Touchable';
import Icon from '../content/Icon';
import Words from '../content/Words';

/** An ordinary save is through well before this, and should not make the screen jump. */
const QUIET_MS = 3000;

export default function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { online, unsentCount: count, refusedCount } = useSyncState();
  const strip = { focused, onPress: count > 0 ? () => navigation.navigate('UnsentWork') : null };

  if (refusedCount > 0) {
    const text = t('sync.banner.refused', { count: refusedCount });
    return <Strip {...strip} tone="danger" icon="alert-circle-outline" text={text} />;
  }
  if (!online) {
    const text = count > 0 ? t('sync.banner.offlineUnsent', { count }) : t('sync.banner.offline');
    return <Strip {...strip} tone="caution" icon="cloud-offline-outline" text={text} />;
  }
  if (count === 0) return null;
  const text = t('sync.banner.sending', { count });
  return (
    <AfterAWhile>
      <Strip {...strip} tone="info" icon="cloud-upload-outline" text={text} />
    </AfterAWhile>
  );
}

function AfterAWhile({ children }) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  return due ? children : null;
}

function Strip({ tone, icon, text, focused, onPress }) {
  const { text: color, tint } = tones[tone];
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { label: text, onPress })}
      aria-live={focused ? 'polite' : 'off'}
      style={[styles.strip, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={color} />
      <Words variant="label" color={color} pinned style={styles.text}>
        {text}
      </Words>
      {onPress && <Icon name="chevron-forward" color={color} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
