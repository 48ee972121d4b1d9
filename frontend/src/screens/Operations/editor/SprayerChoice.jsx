import { SPRAYERS } from '@leafwall/core/records/enums.js';
import { sprayerCopy } from '@leafwall/core/records/schemas/sprayer.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../../components/inputs/ChoiceGroup';
import { useRecords } from '../../../hooks/data/useRecords';
import { sortedByName } from '../../../utils/ordering';
import { sprayerText } from '../sprayerText';

const UNNAMED = SPRAYERS.map((type) => sprayerCopy({ type }));
const keyOf = (sprayer) => sprayer.id ?? sprayer.type;

export default function SprayerChoice() {
  const { t } = useTranslation();
  const { values, initialValues, setFieldValue } = useFormikContext();
  const saved = sortedByName(useRecords('sprayers').records).map(sprayerCopy);
  // The record's own copy comes last, so that it stands if the sprayer has changed since.
  const sprayers = [...saved, ...UNNAMED, initialValues.sprayer].filter(Boolean);
  const byKey = new Map(sprayers.map((sprayer) => [keyOf(sprayer), sprayer]));
  return (
    <ChoiceGroup
      label={t('operations.field.sprayer')}
      options={[...byKey.keys()]}
      labelOf={(key) => sprayerText(byKey.get(key), t)}
      value={values.sprayer && keyOf(values.sprayer)}
      onChange={(key) => setFieldValue('sprayer', byKey.get(key) ?? null)}
      clearable
    />
  );
}
