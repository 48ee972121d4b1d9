import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchBox from '../../../components/inputs/SearchBox';
import ListPage from '../../../components/layout/ListPage';
import BlankState from '../../../components/status/BlankState';
import { searchBy } from '../../../utils/textSearch';
import { cropText } from '../cropText';
import PlotCard from './PlotCard';

const textOf = (plot, t) =>
  [plot.name, plot.variety, t(`terms.crop.${plot.crop}`), cropText(plot, t)].join(' ');

export default function PlotList({ rows, heading, underAddButton, onOpen }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchBy(({ plot }) => textOf(plot, t)), [t]);

  return (
    <ListPage
      underAddButton={underAddButton}
      keyboardDismissMode="on-drag"
      data={search(rows, query)}
      keyExtractor={({ plot }) => plot.id}
      renderItem={({ item }) => <PlotCard row={item} onOpen={onOpen} />}
      ListHeaderComponent={
        <>
          {heading}
          <SearchBox label={t('plots.home.search')} query={query} onChange={setQuery} />
        </>
      }
      ListEmptyComponent={
        <BlankState
          icon="search-outline"
          title={t('plots.home.noMatchTitle')}
          message={t('plots.home.noMatch')}
        />
      }
    />
  );
}
