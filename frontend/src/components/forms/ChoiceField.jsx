import { useFormField } from '../../hooks/useFormField';
import ChoiceGroup from '../inputs/ChoiceGroup';

export default function ChoiceField({ name, ...groupProps }) {
  const { value, setValue, error } = useFormField(name);
  return <ChoiceGroup value={value} onChange={setValue} error={error} {...groupProps} />;
}
