import { NOZZLE_SERIES } from '@leafwall/core/records/schemas/sprayer.js';
import { coloursOf, pressureRange } from '@leafwall/core/spraying/nozzles.js';
import { colourText } from '@leafwall/core/wording/sprayerSettingText.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import ManyChoiceField from '../../components/forms/ManyChoiceField';
import MeasureField from '../../components/forms/MeasureField';
import NumberField from '../../components/forms/NumberField';
import Panel from '../../components/layout/Panel';
import SideBySide from '../../components/layout/SideBySide';
import { useFormat } from '../../hooks/useFormat';

// A colour means another flow in each series, so none is carried over.
const NO_NOZZLE = { nozzleColours: [], nozzleFlowLMin: null, nozzleAtBar: null };
const NO_PRESSURES = { minBar: null, maxBar: null };

export default function NozzlesPanel() {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setValues } = useFormikContext();
  const series = values.nozzleSeries;
  const usualRange = pressureRange({ nozzleSeries: series });
  const field = (name) => ({ name, label: t(`sprayers.field.${name}`) });
  const ifBlank = (bar) =>
    t('sprayers.hint.pressure', { usual: format.measure('pressure', bar, 0) });

  function chooseSeries(nozzleSeries) {
    setValues({ ...values, ...NO_NOZZLE, ...(!nozzleSeries && NO_PRESSURES), nozzleSeries });
  }

  return (
    <Panel icon="water-outline" title={t('sprayers.nozzles')}>
      <NumberField {...field('nozzleCount')} hint={t('sprayers.hint.nozzleCount')} />
      <ChoiceField
        {...field('nozzleSeries')}
        hint={t(`sprayers.seriesHint.${series ?? 'none'}`)}
        options={NOZZLE_SERIES}
        labelOf={(option) => t(`sprayers.series.${option}`)}
        onChange={chooseSeries}
        clearable
      />
      {coloursOf(series).length > 0 && (
        <ManyChoiceField
          {...field('nozzleColours')}
          hint={t('sprayers.hint.nozzleColours')}
          options={coloursOf(series)}
          labelOf={(colour) => colourText(series, colour, t)}
        />
      )}
      {series === 'other' && (
        <SideBySide>
          <MeasureField {...field('nozzleFlowLMin')} quantity="flow" />
          <MeasureField {...field('nozzleAtBar')} quantity="pressure" />
        </SideBySide>
      )}
      {series && (
        <SideBySide>
          <MeasureField {...field('minBar')} quantity="pressure" hint={ifBlank(usualRange.min)} />
          <MeasureField {...field('maxBar')} quantity="pressure" hint={ifBlank(usualRange.max)} />
        </SideBySide>
      )}
    </Panel>
  );
}
