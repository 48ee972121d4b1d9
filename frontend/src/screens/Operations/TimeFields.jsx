import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import WhenField from '../../components/forms/WhenField';

const MORNING = '08:00';

export default function TimeFields() {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const field = (name) => ({ name, label: t(`operations.field.${name}`), mode: 'time' });

  return (
    <>
      <WhenField {...field('startTime')} opensAt={MORNING} clearable />
      <WhenField
        {...field('endTime')}
        opensAt={values.startTime ?? MORNING}
        clearable
        hint={t('operations.endTimeHint')}
      />
    </>
  );
}
