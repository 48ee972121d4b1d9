import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TextLink from '../../components/buttons/TextLink';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { sortedByName } from '../../utils/ordering';

const SHOWN_AT_FIRST = 6;
const SHOWN_BY_A_TAP = 50;

export default function PlotLinks({ plots, onOpen }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <View style={styles.links}>
      {sortedByName(plots)
        .slice(0, shown)
        .map(({ id, name }) => (
          <Touchable key={id} label={name} onPress={() => onOpen(id)} style={styles.link}>
            <Words variant="label" style={styles.name}>
              {name}
            </Words>
            <Icon name="chevron-forward" size={16} color={palette.outline} />
          </Touchable>
        ))}
      {plots.length > shown && (
        <TextLink
          label={t('today.morePlots', { count: plots.length - shown })}
          onPress={() => setShown(shown + SHOWN_BY_A_TAP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  name: { flexShrink: 1 },
});
