import { QUANTITIES } from '@leafwall/core/units/quantities.js';
import { useFormat } from '../../hooks/useFormat';
import NumberField from './NumberField';

/** A `quantity` typed in the user's units. The form holds it in metric. */
export default function MeasureField({ quantity, ...fieldProps }) {
  const { units } = useFormat();
  const { thousands, [units]: unit } = QUANTITIES[quantity];
  return (
    <NumberField unit={unit.symbol} unitSize={unit.size} thousands={thousands} {...fieldProps} />
  );
}
