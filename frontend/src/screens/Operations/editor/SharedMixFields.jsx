import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Words from '../../../components/content/Words';
import FormField from '../../../components/forms/FormField';
import TickRow from '../../../components/inputs/TickRow';
import Disclosure from '../../../components/layout/Disclosure';
import Panel from '../../../components/layout/Panel';
import IntervalFields from '../../../components/products/IntervalFields';

/** What can be changed in the products of several plots at once. */
export default function SharedMixFields() {
  const { t } = useTranslation();
  const { values, errors, setFieldValue } = useFormikContext();
  if (values.sharedMix.length === 0) return null;

  return (
    <Disclosure label={t('operations.products')} mustShow={Boolean(errors.sharedMix)}>
      {values.sharedMix.map(({ name, used }, index) => (
        <Panel key={index}>
          <TickRow
            title={name ?? t('operations.product', { number: index + 1 })}
            ticked={used}
            onChange={(wanted) => setFieldValue(`sharedMix[${index}].used`, wanted)}
          />
          <FormField
            name={`sharedMix[${index}].authorisationNumber`}
            label={t('operations.field.authorisationNumber')}
          />
          <IntervalFields path={`sharedMix[${index}]`} />
        </Panel>
      ))}
      <Words variant="caption">{t('operations.dosesPerPlot')}</Words>
    </Disclosure>
  );
}
