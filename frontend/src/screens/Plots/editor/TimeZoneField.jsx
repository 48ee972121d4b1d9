import { timeZoneOf, timeZonesNear } from '@leafwall/core/geo/timeZones.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../../components/inputs/ChoiceGroup';
import { phoneTimeZone } from '../../../utils/phoneTimeZone';

/** Until a zone is tapped, the form's value is null and the boundary's own zone shows. */
export default function TimeZoneField({ boundary }) {
  const { t } = useTranslation();
  const [{ value }, { initialValue }, { setValue }] = useField('timeZone');
  const zones = [...timeZonesNear(boundary), initialValue, phoneTimeZone()];
  return (
    <ChoiceGroup
      label={t('plots.field.timeZone')}
      hint={t('plots.editor.timeZoneHint')}
      options={[...new Set(zones.filter(Boolean))]}
      labelOf={(zone) => zone.replaceAll('_', ' ')}
      value={value ?? timeZoneOf(boundary)}
      onChange={setValue}
    />
  );
}
