import { toStoredUnits } from '@leafwall/core/units/parseTyped.js';
import { DOSE_UNITS, typedDoseUnit } from '@leafwall/core/units/product.js';
import { getIn, setIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import ChoiceGroup from '../inputs/ChoiceGroup';

/** More than anyone types, and few enough to shed the error of a division. */
const TYPED_FIGURES = 12;

/**
 * The unit of the fields in `amounts` ({ name: basis }). Choosing another keeps the numbers as
 * typed: 500 under "kg" becomes 500 g, not 500,000 g.
 */
export default function DoseUnitField({ name, amounts }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const { values, setValues } = useFormikContext();
  const { value: doseUnit, error } = useFormField(name);

  function choose(newUnit) {
    let changed = setIn(values, name, newUnit);
    for (const [field, basis] of Object.entries(amounts)) {
      const stored = getIn(values, field);
      if (!Number.isFinite(stored)) continue;
      const sizeOf = (unit) => typedDoseUnit(basis, unit, units).size;
      const typed = Number((stored / sizeOf(doseUnit)).toPrecision(TYPED_FIGURES));
      changed = setIn(changed, field, toStoredUnits(typed, sizeOf(newUnit)));
    }
    setValues(changed);
  }

  return (
    <ChoiceGroup
      label={t('dose.unit')}
      options={DOSE_UNITS[units]}
      labelOf={(unit) => typedDoseUnit('perArea', unit, units).symbol}
      value={doseUnit}
      onChange={choose}
      error={error}
    />
  );
}
