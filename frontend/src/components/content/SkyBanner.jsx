import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import Icon from './Icon';
import Words from './Words';

/** Its children give the answer, beside `facts` ({ icon, name, value }) and above a `footnote`. */
export default function SkyBanner({ facts, footnote, children }) {
  return (
    <View style={styles.banner}>
      <View accessible style={styles.answer}>
        {children}
      </View>
      <View style={styles.facts}>
        {facts.map(({ icon, name, value }) => (
          <View key={name} accessible style={styles.fact}>
            <Icon name={icon} size={16} color={palette.skyText} />
            <Words variant="caption" color={palette.skyText} style={styles.name}>
              {name}
            </Words>
            <Words variant="label" color={palette.surface}>
              {value}
            </Words>
          </View>
        ))}
      </View>
      {footnote ? (
        <Words variant="caption" color={palette.skyText} style={styles.footnote}>
          {footnote}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: palette.sky,
  },
  answer: { flexGrow: 1, maxWidth: '100%' },
  facts: { flexGrow: 1, flexBasis: 170, gap: space.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  footnote: { width: '100%' },
});
