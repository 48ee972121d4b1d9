import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/metrics';
import { useFormField } from '../../hooks/useFormField';
import Chip from '../inputs/Chip';
import FieldFrame from '../inputs/FieldFrame';

/** Any number of `options`, each named by `labelOf`. */
export default function ManyChoiceField({ name, options, labelOf, ...frame }) {
  const { value: chosen, setValue, error } = useFormField(name);
  const toggle = (option) =>
    setValue(
      chosen.includes(option) ? chosen.filter((one) => one !== option) : [...chosen, option],
    );

  return (
    <FieldFrame error={error} {...frame}>
      <View role="group" aria-label={frame.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={labelOf(option)}
            chosen={chosen.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
