import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';

/** What to pour into one tank, large enough to read at arm's length. */
export default function TankCard({ heading, rows }) {
  return (
    <Panel icon="beaker-outline" title={heading}>
      {rows.map(({ name, value }) => (
        <View key={name} accessible aria-label={`${name}: ${value}`} style={styles.row}>
          <Words variant="input" style={styles.name}>
            {name}
          </Words>
          <Words variant="figure">{value}</Words>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  name: { flex: 1 },
});
