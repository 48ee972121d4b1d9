import { canopyAge } from '@leafwall/core/canopy/plotCanopy.js';
import { optional } from '@leafwall/core/records/schemas/fields.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import MeasureField from '../../components/forms/MeasureField';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import TapeButton from '../Scans/tape/TapeButton';
import CanopyFaultNotice from '../Scans/CanopyFaultNotice';
import { TYPED_CANOPY } from './doseForm';

const MEASURED = ['scan', 'dayMean', 'tape'];
const OPTIONAL_TRV = optional(TYPED_CANOPY.trvM3Ha);

/** Where one plot's canopy comes from. `lines` say which measures the products need. */
export default function CanopyChoice({ site: { plot, sources, source, canopy }, lines }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { values, setFieldValue } = useFormikContext();
  const path = `canopies.${plot.id}`;
  const bases = lines.map(({ entry }) => entry?.basis);
  const needsLwa = bases.includes('leafWall');
  const isAllFixed = bases.length > 0 && bases.every((basis) => basis === 'fixed');
  const needsTrv = bases.includes('area') || (!values.waterLHa && !isAllFixed);
  const options = [...MEASURED.filter((name) => sources[name]), 'typed'];
  const age = canopy?.day && canopyAge(canopy.day, plot, now);
  const today = dayOf(now, plot.timeZone);

  const setTrv = (trvM3Ha) =>
    setFieldValue(path, { ...values.canopies[plot.id], trvM3Ha, typedOn: today });

  function trvHint() {
    if (canopy.typedOn < today)
      return t('dose.typedOn', { day: format.day(canopy.typedOn, 'short') });
    return options.length === 1 && needsTrv ? t('dose.noScan') : undefined;
  }

  return (
    <>
      {(options.length > 1 || source !== 'typed') && (
        <ChoiceGroup
          label={t('dose.canopy')}
          options={options}
          labelOf={(name) =>
            name === 'scan' && !sources.isLatest ? t('dose.thisScan') : t(`dose.source.${name}`)
          }
          value={source}
          onChange={(name) => setFieldValue(`${path}.source`, name)}
        />
      )}
      {source === 'typed' && (
        <MeasureField
          name={`${path}.trvM3Ha`}
          schema={needsTrv ? TYPED_CANOPY.trvM3Ha : OPTIONAL_TRV}
          quantity="trv"
          label={t('dose.trv')}
          hint={trvHint()}
          onChange={setTrv}
        />
      )}
      {source === 'typed' && needsLwa && (
        <MeasureField
          name={`${path}.lwaM2Ha`}
          schema={TYPED_CANOPY.lwaM2Ha}
          quantity="lwa"
          label={t('dose.lwa')}
        />
      )}
      {age && (
        <>
          <FactRow name={t('dose.trv')} value={format.measure('trv', canopy.trvM3Ha)} />
          {needsLwa && (
            <FactRow name={t('dose.lwa')} value={format.measure('lwa', canopy.lwaM2Ha)} />
          )}
          <FactRow name={t('dose.measured')} value={t('dose.age', { count: age.ageDays })} />
        </>
      )}
      {options.length === 1 && needsTrv && <TapeButton plot={plot} />}
      {canopy?.fault && <CanopyFaultNotice canopy={canopy} plot={plot} />}
    </>
  );
}
