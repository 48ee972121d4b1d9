import { typedDoseUnit } from '@leafwall/core/units/product.js';
import { useField } from 'formik';
import { useFormat } from '../../hooks/useFormat';
import NumberField from './NumberField';

/** An amount of product, typed in the unit that the form's `unitName` field holds. */
export default function DoseAmountField({ unitName = 'doseUnit', basis = 'perArea', ...field }) {
  const { units } = useFormat();
  const [{ value: doseUnit }] = useField(unitName);
  const { symbol, size } = typedDoseUnit(basis, doseUnit, units);
  return <NumberField unit={symbol} unitSize={size} {...field} />;
}
