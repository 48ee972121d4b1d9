import { StyleSheet, View } from 'react-native';
import { floating, radius } from '../../constants/metrics';
import Touchable from '../buttons/Touchable';
import { DOT } from './mapLook';

export default function MapPin({ color, label, onPress }) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pin, { backgroundColor: color }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  pin: {
    ...floating,
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: DOT.rimWidth,
    borderColor: DOT.rim,
  },
});
