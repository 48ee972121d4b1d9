import { useTranslation } from 'react-i18next';
import MeasureField from '../../components/forms/MeasureField';
import SprayerField from '../../components/forms/SprayerField';

/** The form's `sprayerType` and `tankL`. */
export default function SprayerChoice() {
  const { t } = useTranslation();
  return (
    <>
      <SprayerField />
      <MeasureField name="tankL" quantity="water" label={t('dose.tank')} />
    </>
  );
}
