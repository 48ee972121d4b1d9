import { numberIn, optional } from '@leafwall/core/records/schemas/fields.js';
import { ROWS_PER_PASS } from '@leafwall/core/records/schemas/sprayer.js';
import { speedOfTimedRun, TIMED_RUN_M } from '@leafwall/core/spraying/driving.js';
import { USUAL_FILL_MINUTES } from '@leafwall/core/spraying/jobHours.js';
import { readTyped } from '@leafwall/core/units/parseTyped.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import MeasureField from '../../components/forms/MeasureField';
import NumberField from '../../components/forms/NumberField';
import TickRow from '../../components/inputs/TickRow';
import Panel from '../../components/layout/Panel';
import SideBySide from '../../components/layout/SideBySide';
import { useFormat } from '../../hooks/useFormat';

const RUN_SECONDS = optional(numberIn({ min: 18, max: 720 }));

export default function DrivingPanel() {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setFieldValue } = useFormikContext();
  const field = (name, words) => ({
    name,
    label: t(`sprayers.field.${name}`, words),
    hint: t(`sprayers.hint.${name}`, words),
  });

  function takeSpeedFromRun(text) {
    const seconds = readTyped(text, { size: 1 });
    const isRun = seconds && RUN_SECONDS.isValidSync(seconds);
    setFieldValue('speedKmH', isRun ? Number(speedOfTimedRun(seconds).toFixed(2)) : null, false);
  }

  return (
    <Panel icon="speedometer-outline" title={t('sprayers.driving')}>
      <ChoiceField
        {...field('rowsPerPass')}
        options={ROWS_PER_PASS}
        labelOf={(rows) => format.plain(rows)}
      />
      <SideBySide>
        <MeasureField
          {...field('speedKmH')}
          quantity="speed"
          onTyped={() => setFieldValue('runSeconds', null, false)}
        />
        <NumberField
          {...field('runSeconds', { distance: format.measure('distance', TIMED_RUN_M) })}
          unit="s"
          schema={RUN_SECONDS}
          onTyped={takeSpeedFromRun}
        />
      </SideBySide>
      <NumberField {...field('fillMinutes', { minutes: USUAL_FILL_MINUTES })} unit="min" />
      <TickRow
        title={t('sprayers.field.shutsBetweenTrees')}
        subtitle={t('sprayers.hint.shutsBetweenTrees')}
        ticked={values.shutsBetweenTrees}
        onChange={(ticked) => setFieldValue('shutsBetweenTrees', ticked)}
      />
    </Panel>
  );
}
