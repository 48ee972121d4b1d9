import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { radius } from '../../constants/metrics';
import Icon from './Icon';

export default function IconDisc({ icon, tone = 'good', size = 40 }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
