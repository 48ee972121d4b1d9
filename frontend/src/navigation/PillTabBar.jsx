import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Touchable from '../components/buttons/Touchable';
import Words from '../components/content/Words';
import { palette } from '../constants/colors';
import { radius, space } from '../constants/metrics';

export default function PillTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const scroller = useRef(null);
  const [middles, setMiddles] = useState({});
  const openTab = state.routes[state.index].name;
  const openMiddle = middles[openTab] ?? 0;

  // Centring the open tab brings its neighbours into view.
  useEffect(() => {
    if (width > 0) scroller.current.scrollTo({ x: Math.max(0, openMiddle - width / 2) });
  }, [openMiddle, width]);

  const remember = (name, layout) =>
    setMiddles((known) => ({ ...known, [name]: layout.x + layout.width / 2 }));

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.bar}
    >
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map(({ name }) => (
          <Touchable
            key={name}
            role="tab"
            label={t(`navigation.tab.${name}`)}
            aria-selected={name === openTab}
            onPress={() => navigation.navigate(name)}
            onLayout={({ nativeEvent }) => remember(name, nativeEvent.layout)}
            style={styles.tab}
          >
            <View style={[styles.pill, name === openTab && styles.open]}>
              <Words variant="label" color={name === openTab ? palette.surface : undefined}>
                {t(`navigation.tab.${name}`)}
              </Words>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.surface, borderBottomWidth: 1, borderBottomColor: palette.edge },
  tabs: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  tab: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.rule,
  },
  open: { backgroundColor: palette.action },
});
