import { timeZoneOf, timeZonesNear } from '@leafwall/core/geo/timeZones.js';
import { optional } from '@leafwall/core/records/schemas/fields.js';
import { plotFieldsSchema } from '@leafwall/core/records/schemas/plot.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FormChoice from '../../../components/forms/FormChoice';
import FormPanel from '../../../components/forms/FormPanel';
import NoticeBox from '../../../components/status/NoticeBox';
import Words from '../../../components/content/Words';
import CropFields from '../editor/CropFields';
import SpacingFields from '../editor/SpacingFields';
import TimeZoneField from '../editor/TimeZoneField';

const BLANK = {
  crop: null,
  species: null,
  rowSpacingM: null,
  plantSpacingM: null,
  form: null,
  timeZone: null,
};
const schema = plotFieldsSchema
  .pick(Object.keys(BLANK))
  .shape({ timeZone: optional(plotFieldsSchema.fields.timeZone) });

/** Fields in several zones each keep their own, so one choice for all is offered only to fields that share one. */
function shareABorderland([first, ...others]) {
  const zone = timeZoneOf(first.boundary);
  return (
    timeZonesNear(first.boundary).length > 1 &&
    others.every(({ boundary }) => timeZoneOf(boundary) === zone)
  );
}

/** Asks once for what the file does not say of a `group` of fields of one crop. */
export default function PlantingSheet({ group, onSubmit, onSkip, onClose }) {
  const { t } = useTranslation();
  const { fields, label, planting } = group;
  const asksZone = useMemo(() => shareABorderland(fields), [fields]);

  function skip() {
    onSkip();
    onClose();
  }

  return (
    <FormPanel
      title={t('imports.planting')}
      schema={schema}
      initialValues={{ ...BLANK, ...planting }}
      submit={{ icon: 'download-outline', label: t('imports.add', { count: fields.length }) }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {label !== '' && (
        <NoticeBox
          tone={planting ? 'info' : 'caution'}
          message={
            planting
              ? t('imports.cropKnown', { crop: label })
              : t('imports.cropUnknown', { crop: label })
          }
          action={{ label: t('imports.skip', { count: fields.length }), onPress: skip }}
        />
      )}
      <CropFields />
      <SpacingFields />
      <FormChoice />
      {asksZone && <TimeZoneField boundary={fields[0].boundary} />}
      <Words variant="caption">{t('imports.plantingHint')}</Words>
    </FormPanel>
  );
}
