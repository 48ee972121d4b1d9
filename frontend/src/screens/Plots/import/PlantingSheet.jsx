import { plotFieldsSchema } from '@leafwall/core/records/schemas/plot.js';
import { useTranslation } from 'react-i18next';
import Words from '../../../components/content/Words';
import FormPanel from '../../../components/forms/FormPanel';
import CropFields from '../editor/CropFields';
import SpacingFields from '../editor/SpacingFields';

const BLANK = { crop: null, species: null, rowSpacingM: null, plantSpacingM: null };
const schema = plotFieldsSchema.pick(Object.keys(BLANK));

export default function PlantingSheet({ count, onSubmit, onClose }) {
  const { t } = useTranslation();
  return (
    <FormPanel
      title={t('imports.planting')}
      schema={schema}
      initialValues={BLANK}
      submit={{ icon: 'download-outline', label: t('imports.add', { count }) }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <CropFields />
      <SpacingFields />
      <Words variant="caption">{t('imports.plantingHint')}</Words>
    </FormPanel>
  );
}
