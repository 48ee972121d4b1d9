import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useLargeText } from '../../hooks/useLargeText';
import IconButton from '../buttons/IconButton';
import Words from '../content/Words';
import ScreenModal from './ScreenModal';

const RISE_PX = 160;
const RISE_MS = 250;

// A Modal's own slide would carry the scrim up with the sheet.
function useRise() {
  const [translateY] = useState(() => new Animated.Value(RISE_PX));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

/** Shown for as long as it is mounted. `footer` stays pinned under the scrolling body. */
export default function SlideUpPanel({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // With large text and the keyboard, a pinned footer would leave a form no room.
  const footerScrolls = useLargeText();
  const rising = useRise();
  return (
    <ScreenModal transparent animationType="fade" onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, rising, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.handle} />
          <View style={styles.top}>
            <Words variant="title" role="heading" style={styles.title}>
              {title}
            </Words>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
            {footerScrolls && footer}
          </ScrollView>
          {footer && !footerScrolls && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.edge,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: palette.rule },
});
