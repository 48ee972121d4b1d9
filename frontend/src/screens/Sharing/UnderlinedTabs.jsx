import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Words from '../../components/content/Words';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';

export default function UnderlinedTabs({ tabs, open, onOpen }) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ name, label, count }) => (
        <Touchable
          key={name}
          role="tab"
          label={label}
          aria-selected={name === open}
          onPress={() => onOpen(name)}
          style={[styles.tab, name === open && styles.open]}
        >
          <Words variant="label" centred color={name === open ? palette.action : undefined}>
            {count ? `${label} (${count})` : label}
          </Words>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: palette.surface },
  tab: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xs,
    borderBottomWidth: 2,
    borderBottomColor: palette.edge,
  },
  open: { borderBottomColor: palette.action },
});
