import { unitOfAmount } from '@leafwall/core/units/labelAmounts.js';
import { getIn, useFormikContext } from 'formik';
import NumberField from '../forms/NumberField';

/** The amount `field` of the label at the form's `path`, typed in that label's unit. */
export default function AmountField({ path, field, ...fieldProps }) {
  const { values, setFieldValue } = useFormikContext();
  const { symbol, size, thousands } = unitOfAmount(field, getIn(values, `${path}.labelUnit`));
  return (
    <NumberField
      name={`${path}.${field}`}
      unit={symbol}
      unitSize={size}
      thousands={thousands}
      // LabelUnitField reads this text again when the unit changes.
      onTyped={(text) => setFieldValue(`${path}.typed.${field}`, text, false)}
      {...fieldProps}
    />
  );
}
