import { useFormField } from '../../hooks/useFormField';
import FieldFrame from '../inputs/FieldFrame';
import InputBox from '../inputs/InputBox';

export default function FormField({ name, label, hint, ...inputProps }) {
  const { value, setValue, touch, error } = useFormField(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        label={label}
        value={value ?? ''}
        invalid={Boolean(error)}
        // One line holds a name or a code, and a keyboard would turn a product into a common word.
        autoCorrect={Boolean(inputProps.multiline)}
        onChangeText={(text) => setValue(text)}
        onBlur={touch}
        {...inputProps}
      />
    </FieldFrame>
  );
}
