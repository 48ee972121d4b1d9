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
  const { values, initialValues, setValues } = useFormikContext();
  const saved = sortedByName(useRecords('sprayers').records);
  // The record's own copy comes last, so that it stands if the sprayer has changed since.
  const sprayers = [...saved.map(sprayerCopy), ...UNNAMED, initialValues.sprayer].filter(Boolean);
  const byKey = new Map(sprayers.map((sprayer) => [keyOf(sprayer), sprayer]));

  function choose(key) {
    const tankL = saved.find(({ id }) => id === key)?.tankL ?? values.tankL;
    setValues({ ...values, sprayer: byKey.get(key) ?? null, tankL });
  }

  return (
    <ChoiceGroup
      label={t('operations.field.sprayer')}
      options={[...byKey.keys()]}
      labelOf={(key) => sprayerText(byKey.get(key), t)}
      value={values.sprayer && keyOf(values.sprayer)}
      onChange={choose}
      clearable
    />
  );
}
