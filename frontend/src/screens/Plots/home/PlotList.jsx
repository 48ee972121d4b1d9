import { useTranslation } from 'react-i18next';
import ListPage from '../../../components/layout/ListPage';
import BlankState from '../../../components/status/BlankState';
import PlotCard from './PlotCard';

/** With `tickedIds`, a tap ticks a card instead of opening it. A long press always does. */
export default function PlotList({ rows, heading, underAddButton, tickedIds, onOpen, onTick }) {
  const { t } = useTranslation();
  return (
    <ListPage
      underAddButton={underAddButton}
      keyboardDismissMode="on-drag"
      data={rows}
      keyExtractor={({ plot }) => plot.id}
      renderItem={({ item }) => (
        <PlotCard
          row={item}
          ticked={tickedIds?.has(item.plot.id)}
          onOpen={onOpen}
          onTick={onTick}
        />
      )}
      ListHeaderComponent={heading}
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
