import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../components/buttons/Touchable';
import Icon from '../components/content/Icon';
import Words from '../components/content/Words';
import { palette } from '../constants/colors';
import { space } from '../constants/metrics';

export default function HomeTabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isOpen = index === state.index;
        const color = isOpen ? palette.action : palette.inkMuted;
        const { icon } = descriptors[key].options;
        return (
          <Touchable
            key={key}
            role="tab"
            label={t(`navigation.tab.${name}`)}
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isOpen ? icon : `${icon}-outline`} size={24} color={color} />
            <Words variant="badge" color={color} pinned>
              {t(`navigation.tab.${name}`)}
            </Words>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.edge,
  },
  // Widths follow the labels, since one Italian label is wider than a quarter of a small phone.
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
