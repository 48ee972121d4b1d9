import { numberIn, optional } from '@leafwall/core/records/schemas/fields.js';
import { PRESSURE_BAR } from '@leafwall/core/records/schemas/sprayer.js';
import { flowAt, jugVerdict, nozzlesOf, pressureRange } from '@leafwall/core/spraying/nozzles.js';
import { colourText, jugText } from '@leafwall/core/wording/sprayerSettingText.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import ChoiceField from '../../components/forms/ChoiceField';
import Form from '../../components/forms/Form';
import MeasureField from '../../components/forms/MeasureField';
import SideBySide from '../../components/layout/SideBySide';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import NoticeBox from '../../components/status/NoticeBox';
import { useFormat } from '../../hooks/useFormat';

const schema = object({
  pressureBar: numberIn(PRESSURE_BAR),
  caughtL: optional(numberIn({ min: 0.01, max: 50 })),
});
const TONES = { good: 'good', worn: 'danger', blocked: 'caution' };

function Result({ nozzles }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values } = useFormikContext();
  const isValid = (name) => values[name] && schema.fields[name].isValidSync(values[name]);
  const nozzle = nozzles.find(({ colour }) => colour === values.colour);
  if (!nozzle || !isValid('pressureBar')) return <Words>{t('sprayers.jug.needs')}</Words>;

  const newLMin = flowAt(nozzle, values.pressureBar);
  const verdict = isValid('caughtL') && jugVerdict(values.caughtL, newLMin);
  const share = format.measure('percent', (100 * values.caughtL) / newLMin, 1);
  return (
    <>
      <FactRow name={t('sprayers.jug.new')} value={format.measure('jug', newLMin)} />
      <FactRow name={t('sprayers.jug.keep')} value={jugText(newLMin, format)} />
      {verdict ? (
        <NoticeBox
          tone={TONES[verdict]}
          message={t(`sprayers.jug.verdict.${verdict}`, { share })}
        />
      ) : null}
    </>
  );
}

/** Compares one nozzle at a time with a new one. It starts from a plan's `setting`, if given. */
export default function JugTestPanel({ sprayer, setting, onClose }) {
  const { t } = useTranslation();
  const nozzles = nozzlesOf(sprayer);
  const initialValues = {
    colour: nozzles.length === 1 ? nozzles[0].colour : setting?.nozzle.colour,
    pressureBar: Number((setting?.pressureBar ?? pressureRange(sprayer).best).toFixed(1)),
    caughtL: null,
  };

  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={onClose}>
      <SlideUpPanel
        title={t('sprayers.jug.title')}
        onClose={onClose}
        footer={<Result nozzles={nozzles} />}
      >
        <Words>{t('sprayers.jug.method')}</Words>
        {nozzles.length > 1 && (
          <ChoiceField
            name="colour"
            label={t('sprayers.jug.colour')}
            options={nozzles.map(({ colour }) => colour)}
            labelOf={(colour) => colourText(sprayer.nozzleSeries, colour, t)}
          />
        )}
        <SideBySide>
          <MeasureField name="pressureBar" quantity="pressure" label={t('sprayers.jug.pressure')} />
          <MeasureField name="caughtL" quantity="jug" label={t('sprayers.jug.caught')} />
        </SideBySide>
      </SlideUpPanel>
    </Form>
  );
}
