import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import DoseAmountField from '../../components/forms/DoseAmountField';
import FormField from '../../components/forms/FormField';
import LabelDoseFields from '../../components/forms/LabelDoseFields';
import MeasureField from '../../components/forms/MeasureField';
import SprayerField from '../../components/forms/SprayerField';
import Disclosure from '../../components/layout/Disclosure';
import Panel from '../../components/layout/Panel';
import SideBySide from '../../components/layout/SideBySide';
import CanopyChoice from './CanopyChoice';

const OTHER_AMOUNTS = {
  labelMinPerHa: 'perArea',
  labelMaxPer100L: 'perMix',
  appliedPerHa: 'perArea',
};

export default function DoseInputs({ plot, sources }) {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext();
  return (
    <Panel icon="leaf-outline" title={plot.name}>
      <CanopyChoice sources={sources} trvSource={values.trvSource} />
      <SprayerField />
      <SideBySide>
        <MeasureField name="tankL" quantity="water" label={t('dose.tank')} />
        <FormField name="productName" label={t('dose.productName')} />
      </SideBySide>
      <FormField name="disease" label={t('dose.target')} hint={t('dose.targetHint')} />
      <LabelDoseFields otherAmounts={OTHER_AMOUNTS} />
      <Disclosure
        label={t('dose.labelLimits')}
        mustShow={Boolean(errors.labelMinPerHa || errors.labelMaxPer100L)}
      >
        <DoseAmountField name="labelMinPerHa" label={t('dose.labelMinimum')} />
        <DoseAmountField name="labelMaxPer100L" basis="perMix" label={t('dose.labelMaximum')} />
      </Disclosure>
    </Panel>
  );
}
