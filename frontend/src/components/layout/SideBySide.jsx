import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/metrics';

const LEAST_WIDTH = 140;

/** Equal columns that stack when the screen is narrow or the text is large. */
export default function SideBySide({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: LEAST_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
