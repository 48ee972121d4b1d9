import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FieldFrame from '../../../components/inputs/FieldFrame';
import SearchBox from '../../../components/inputs/SearchBox';
import TickRow from '../../../components/inputs/TickRow';
import Disclosure from '../../../components/layout/Disclosure';
import { useFormField } from '../../../hooks/useFormField';
import { sortedByName } from '../../../utils/ordering';
import { search } from '../../../utils/textSearch';

/** A slide-up panel draws every row, so a longer list is reached by searching. */
const LISTED_PLOTS = 50;

/** The form's `plotIds`: those of the `plots` that it applies to. */
export default function PlotTicks({ plots }) {
  const { t } = useTranslation();
  const { value: ticked, setValue, error } = useFormField('plotIds');
  const [query, setQuery] = useState('');
  const sorted = useMemo(() => sortedByName(plots), [plots]);
  const found = search(sorted, query, ({ name }) => name);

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
      <FieldFrame
        error={error}
        hint={found.length > LISTED_PLOTS ? t('exports.morePlots') : undefined}
      >
        {plots.length > LISTED_PLOTS && (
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
        {found.slice(0, LISTED_PLOTS).map(({ id, name }) => (
          <TickRow key={id} {...tickRow(name, [id])} />
        ))}
      </FieldFrame>
    </Disclosure>
  );
}
