import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/buttons/Touchable';
import IconDisc from '../../../components/content/IconDisc';
import Words from '../../../components/content/Words';
import { space } from '../../../constants/metrics';
import { useRole } from '../../../hooks/account/useRole';
import { useLargeText } from '../../../hooks/useLargeText';

// A viewer may work out a dose, as a distributor does when advising, though not save it.
const SHORTCUTS = [
  { route: 'ScanCapture', icon: 'scan-outline', forViewers: false },
  { route: 'Diagnosis', icon: 'leaf-outline', forViewers: false },
  { route: 'Dose', icon: 'flask-outline', forViewers: true },
];

export default function Shortcuts({ plotId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useRole();
  const largeText = useLargeText();
  return (
    <View style={[styles.shortcuts, !largeText && styles.across]}>
      {SHORTCUTS.filter(({ forViewers }) => canEdit || forViewers).map(({ route, icon }) => (
        <Touchable
          key={route}
          label={t(`plots.overview.shortcut.${route}`)}
          onPress={() => navigation.navigate(route, { plotId })}
          style={largeText ? styles.line : styles.column}
        >
          <IconDisc icon={icon} size={56} />
          <Words variant="label" centred>
            {t(`plots.overview.shortcut.${route}`)}
          </Words>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: space.sm, paddingVertical: space.xs },
  across: { flexDirection: 'row' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
});
