import { copperBalanceSchema } from '@leafwall/core/records/schemas/copperBalance.js';
import { optional } from '@leafwall/core/records/schemas/fields.js';
import { balanceOfYear, copperYears } from '@leafwall/core/spraying/seasonLimits.js';
import { LABEL_UNITS } from '@leafwall/core/units/labelUnits.js';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import Words from '../../components/content/Words';
import FormPanel from '../../components/forms/FormPanel';
import NumberField from '../../components/forms/NumberField';
import SideBySide from '../../components/layout/SideBySide';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { useFormat } from '../../hooks/useFormat';
import { plotNames } from '../Operations/plotNames';

const schema = object({ amounts: array(optional(copperBalanceSchema.fields.kgHa)) });

/** The copper of sprays that the app does not hold, year by year, for all of `plots` at once. */
export default function CopperBalancePanel({ plots, day, balancesOf, onClose }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const { saveEach } = useRecordWriter();
  const { symbol, size } = LABEL_UNITS[units === 'us' ? 'lb/ac' : 'kg/ha'];
  const stored = (plot, year) => balanceOfYear(balancesOf(plot.id), year);

  const years = copperYears(day).map((year) => {
    const amounts = new Set(plots.map((plot) => stored(plot, year)?.kgHa ?? null));
    return { year, differs: amounts.size > 1, shown: amounts.size > 1 ? null : [...amounts][0] };
  });

  function change(plot, year, kgHa) {
    const id = stored(plot, year)?.id;
    return id
      ? { kind: 'update', collection: 'copperBalances', id, fields: { kgHa } }
      : { kind: 'create', collection: 'copperBalances', fields: { plotId: plot.id, year, kgHa } };
  }

  const save = ({ amounts }) =>
    saveEach(
      years.flatMap(({ year, shown }, index) =>
        amounts[index] === shown
          ? []
          : plots.map((plot) => change(plot, year, amounts[index] ?? 0)),
      ),
    );

  return (
    <FormPanel
      title={t('dose.copper.title')}
      schema={schema}
      initialValues={{ amounts: years.map(({ shown }) => shown) }}
      submit={{ label: t('common.save') }}
      onSubmit={save}
      onClose={onClose}
    >
      <Words>{t('dose.copper.about', { plots: plotNames(plots, t) })}</Words>
      <SideBySide>
        {years.map(({ year, differs }, index) => (
          <NumberField
            key={year}
            name={`amounts[${index}]`}
            label={String(year)}
            hint={differs ? t('dose.copper.differs') : undefined}
            unit={symbol}
            unitSize={size}
          />
        ))}
      </SideBySide>
    </FormPanel>
  );
}
