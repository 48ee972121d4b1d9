import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../constants/colors';
import { radius, space } from '../constants/metrics';
import IconButton from './IconButton';
import Words from './Words';

/** Shown for as long as it is mounted. `footer` stays pinned under the scrolling body. */
export default function SlideUpPanel({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden onPress={onClose} style={styles.outside} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.handle} />
          <View style={styles.top}>
            <Words variant="title" role="heading" style={styles.title}>
              {title}
            </Words>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flexGrow: 1, minHeight: '10%' },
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
