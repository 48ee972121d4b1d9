import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../../components/buttons/IconButton';
import Words from '../../../components/content/Words';
import ScreenModal from '../../../components/layout/ScreenModal';
import { palette } from '../../../constants/colors';
import { space } from '../../../constants/metrics';

export default function BoundaryModal({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal animationType="slide" onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.screen, { paddingBottom: insets.bottom }]}
      >
        <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
          <IconButton
            icon="close"
            color={palette.lime}
            label={t('common.close')}
            onPress={onClose}
          />
          <Words variant="title" role="heading" color={palette.lime} style={styles.title}>
            {title}
          </Words>
        </View>
        {children}
      </View>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    backgroundColor: palette.forest,
  },
  title: { flex: 1 },
});
