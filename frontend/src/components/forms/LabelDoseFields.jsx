import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import DoseAmountField from './DoseAmountField';
import DoseUnitField from './DoseUnitField';

/** The form fields `doseUnit` and `labelDosePerHa`. `otherAmounts` are typed in the same unit. */
export default function LabelDoseFields({ otherAmounts }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  return (
    <>
      <DoseUnitField name="doseUnit" amounts={{ labelDosePerHa: 'perArea', ...otherAmounts }} />
      <DoseAmountField
        name="labelDosePerHa"
        label={t('dose.labelDose')}
        hint={t(`dose.labelBasis.${units}`)}
      />
    </>
  );
}
