import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/metrics';
import Chip from './Chip';
import FieldFrame from './FieldFrame';

/** One of `options`, each named by `labelOf`. If `clearable`, a second tap chooses null. */
export default function ChoiceGroup({ options, labelOf, value, onChange, clearable, ...frame }) {
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={labelOf(option)}
            chosen={option === value}
            onPress={() => onChange(clearable && option === value ? null : option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
