import { DOSE_BASES } from '@leafwall/core/records/schemas/product.js';
import { withLabelUnit } from '@leafwall/core/units/labelAmounts.js';
import { unitFitsBasis } from '@leafwall/core/units/labelUnits.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../inputs/ChoiceGroup';
import SideBySide from '../layout/SideBySide';
import AmountField from './AmountField';
import LabelUnitField from './LabelUnitField';

/** The basis, unit and dose range of the label use at the form's `path`. */
export default function LabelDoseFields({ path, bases = DOSE_BASES }) {
  const { t } = useTranslation();
  const [{ value: label }, , { setValue }] = useField(path);

  function chooseBasis(basis) {
    const keepsUnit = !label.labelUnit || unitFitsBasis(label.labelUnit, basis);
    setValue({ ...(keepsUnit ? label : withLabelUnit(label, null)), basis });
  }

  return (
    <>
      <ChoiceGroup
        label={t('products.field.basis')}
        hint={t(`products.basisHint.${label.basis}`)}
        options={bases}
        labelOf={(basis) => t(`products.basis.${basis}`)}
        value={label.basis}
        onChange={chooseBasis}
      />
      <LabelUnitField path={path} />
      <SideBySide>
        <AmountField
          path={path}
          field="labelDose"
          label={t('products.field.labelDose')}
          hint={t('products.hint.labelDose')}
        />
        <AmountField
          path={path}
          field="minDose"
          label={t('products.field.minDose')}
          hint={t('products.hint.minDose')}
        />
      </SideBySide>
    </>
  );
}
