import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * The largest upright 3:4 box that fits, in whole points. Any other shape would hide part of the
 * photo from the user, and on iOS would crop it.
 */
export default function PhotoFrame({ children }) {
  const [unit, setUnit] = useState(0);
  const fit = ({ width, height }) => setUnit(Math.floor(Math.min(width / 3, height / 4)));
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => fit(nativeEvent.layout)}>
      <View style={{ position: 'absolute', width: 3 * unit, height: 4 * unit }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
