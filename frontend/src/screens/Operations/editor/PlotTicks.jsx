import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FieldFrame from '../../../components/inputs/FieldFrame';
import SearchBox from '../../../components/inputs/SearchBox';
import TickRow from '../../../components/inputs/TickRow';
import Disclosure from '../../../components/layout/Disclosure';
import FirstFew from '../../../components/layout/FirstFew';
import { useFormField } from '../../../hooks/useFormField';
import { sortedByName } from '../../../utils/ordering';
import { search } from '../../../utils/textSearch';
import { plotSearchTexts } from '../../Plots/plotSearchTexts';

const PLOTS_AT_A_TIME = 20;

/** The form's `plotIds`: those of the `plots` that it applies to. */
export default function PlotTicks({ plots }) {
  const { t } = useTranslation();
  const { value: ticked, setValue, error } = useFormField('plotIds');
  const [query, setQuery] = useState('');
  const sorted = useMemo(() => sortedByName(plots), [plots]);
  const found = search(sorted, query, (plot) => plotSearchTexts(plot, t));

  function tickRow(title, ids) {
    const others = ticked.filter((id) => !ids.includes(id));
    return {
      title,
      ticked: ids.every((id) => ticked.includes(id)),
      onChange: (wanted) => setValue(wanted ? [...others, ...ids] : others),
    };
  }

  return (
    <Disclosure
      label={t('operations.plotsTicked', { ticked: ticked.length, total: plots.length })}
      mustShow={ticked.length === 0}
    >
      <FieldFrame error={error}>
        {plots.length > PLOTS_AT_A_TIME && (
          <SearchBox label={t('exports.search')} query={query} onChange={setQuery} />
        )}
        {query === '' && (
          <TickRow
            {...tickRow(
              t('exports.allPlots'),
              plots.map(({ id }) => id),
            )}
          />
        )}
        <FirstFew items={found} step={PLOTS_AT_A_TIME}>
          {({ id, name }) => <TickRow key={id} {...tickRow(name, [id])} />}
        </FirstFew>
      </FieldFrame>
    </Disclosure>
  );
}
