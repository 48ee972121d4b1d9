import { EXPORT_FORMATS, WORKSPACE_FORMATS } from '@leafwall/core/records/schemas/exportRequest.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import TickRow from '../../components/inputs/TickRow';
import Panel from '../../components/layout/Panel';
import { formatChoice } from './exportContents';

export default function FormatPanel() {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext();
  return (
    <Panel icon="document-outline" title={t('exports.formatTitle')}>
      <ChoiceGroup
        options={values.plotId ? EXPORT_FORMATS : WORKSPACE_FORMATS}
        labelOf={(format) => t(`exports.format.${format}`)}
        hint={t(`exports.formatHint.${values.format}`)}
        value={values.format}
        onChange={(format) => setValues({ ...values, ...formatChoice(format, values.plotId) })}
      />
      {!values.plotId && <Words variant="caption">{t('exports.onePlotFormats')}</Words>}
      {values.format === 'csv' && (
        <TickRow
          title={t('exports.decimalComma')}
          subtitle={t('exports.decimalCommaHint')}
          ticked={values.decimalComma}
          onChange={(ticked) => setFieldValue('decimalComma', ticked)}
        />
      )}
    </Panel>
  );
}
