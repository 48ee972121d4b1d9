import {
  BLIGHT_NEARBY,
  LONGEST_BLOOM_DAYS,
  USUAL_BLIGHT_NEARBY,
} from '@leafwall/core/advice/modelChoice.js';
import { seasonFields } from '@leafwall/core/records/schemas/season.js';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import ChoiceField from '../../components/forms/ChoiceField';
import FormPanel from '../../components/forms/FormPanel';
import WhenField from '../../components/forms/WhenField';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { useFormat } from '../../hooks/useFormat';
import { seasonDay } from './seasonDay';

const schemaOf = (firstDay) =>
  object({
    bloomFrom: firstDay,
    bloomTo: seasonFields.bloomTo.test({
      name: 'afterFrom',
      message: { key: 'season.bloom.endsBeforeStart' },
      skipAbsent: true,
      test: (bloomTo, { parent }) => Boolean(parent.bloomFrom) && parent.bloomFrom <= bloomTo,
    }),
    blightNearby: seasonFields.blightNearby,
  });

export default function BloomPanel({ plot, today, withFireBlight, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const writer = useRecordWriter();
  const { bloomFrom, bloomTo } = plot;
  const blightNearby = plot.blightNearby ?? (withFireBlight ? USUAL_BLIGHT_NEARBY : null);

  return (
    <FormPanel
      title={t('season.bloom.title')}
      schema={schemaOf(seasonDay(plot, today, format, bloomFrom))}
      initialValues={{ bloomFrom, bloomTo, blightNearby }}
      submit={{ icon: 'checkmark', label: t('common.save') }}
      onSubmit={(values) => writer.update('plots', plot.id, values)}
      onClose={onClose}
    >
      <WhenField
        name="bloomFrom"
        label={t('season.bloom.from')}
        hint={t('season.bloom.fromHint')}
        opensAt={today}
        clearable
      />
      <WhenField
        name="bloomTo"
        label={t('season.bloom.to')}
        hint={t('season.bloom.toHint', { days: LONGEST_BLOOM_DAYS })}
        opensAt={today}
        clearable
      />
      {withFireBlight && (
        <ChoiceField
          name="blightNearby"
          label={t('season.bloom.blightNearby')}
          options={BLIGHT_NEARBY}
          labelOf={(nearby) => t(`season.blightNearby.${nearby}`)}
        />
      )}
    </FormPanel>
  );
}
