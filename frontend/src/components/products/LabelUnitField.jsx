import { withLabelUnit } from '@leafwall/core/units/labelAmounts.js';
import { LABEL_UNITS, labelUnitsFor } from '@leafwall/core/units/labelUnits.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import ChoiceGroup from '../inputs/ChoiceGroup';
import NoticeBox from '../status/NoticeBox';

/** The unit of the label at the form's `path`. `withLabelUnit` says what becomes of its amounts. */
export default function LabelUnitField({ path }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const [{ value: label }, , { setValue }] = useField(path);
  const { error } = useFormField(`${path}.labelUnit`);
  // In a spray, turning a saved solid into a liquid would clear limits that the form does not show.
  const fits = (unit) =>
    !label.productId || LABEL_UNITS[unit].productUnit === LABEL_UNITS[label.labelUnit].productUnit;
  // A label entered in the other unit system keeps its unit.
  const offered = new Set([
    ...labelUnitsFor(label.basis ?? 'area', units).filter(fits),
    label.labelUnit,
  ]);

  function nameOf(unit) {
    const { symbol, productUnit } = LABEL_UNITS[unit];
    return symbol === '%' ? t(`products.percent.${productUnit}`) : symbol;
  }

  return (
    <>
      <ChoiceGroup
        label={t('products.field.labelUnit')}
        options={[...offered].filter(Boolean)}
        labelOf={nameOf}
        value={label.labelUnit}
        onChange={(unit) => setValue(withLabelUnit(label, unit))}
        error={error}
      />
      {label.amountsCleared && <NoticeBox tone="caution" message={t('products.amountsCleared')} />}
    </>
  );
}
