import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import MeasureField from '../../components/forms/MeasureField';
import SprayerField from '../../components/forms/SprayerField';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import { sprayerValues } from './doseForm';

const TYPED = 'typed';

/** One of the saved `sprayers`, or a type and a tank. */
export default function SprayerChoice({ sprayers }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const savedAs = (sprayerId) => sprayers.find(({ id }) => id === sprayerId);
  const chosen = savedAs(values.sprayerId);
  const anySaved = sprayers.length > 0;

  return (
    <>
      {anySaved && (
        <ChoiceGroup
          label={t('dose.sprayer')}
          options={[...sprayers.map(({ id }) => id), TYPED]}
          labelOf={(id) => savedAs(id)?.name ?? t('sprayers.another')}
          value={chosen?.id ?? TYPED}
          onChange={(id) => setValues({ ...values, ...sprayerValues(savedAs(id)) })}
        />
      )}
      {!chosen && (
        <>
          <SprayerField
            label={anySaved ? t('sprayers.field.type') : t('dose.sprayer')}
            hint={anySaved ? undefined : t('sprayers.saveHint')}
          />
          <MeasureField name="tankL" quantity="water" label={t('dose.tank')} />
        </>
      )}
    </>
  );
}
