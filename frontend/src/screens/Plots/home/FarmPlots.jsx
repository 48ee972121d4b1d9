import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AddButton from '../../../components/buttons/AddButton';
import SearchBox from '../../../components/inputs/SearchBox';
import { space } from '../../../constants/metrics';
import { useRole } from '../../../hooks/account/useRole';
import { useLargeText } from '../../../hooks/useLargeText';
import { searchBy } from '../../../utils/textSearch';
import { plotSearchTexts } from '../plotSearchTexts';
import PlotList from './PlotList';
import SelectionBar from './SelectionBar';
import SelectLink from './SelectLink';
import { useSelection } from './useSelection';

/** A workspace's plots, to search and open. Editors can also add one, or select many. */
export default function FarmPlots({ rows, heading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useRole();
  const largeText = useLargeText();
  const selection = useSelection();
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchBy(({ plot }) => plotSearchTexts(plot, t)), [t]);
  const found = useMemo(() => search(rows, query), [search, rows, query]);
  const open = useCallback((plotId) => navigation.navigate('PlotDetail', { plotId }), [navigation]);

  const tickedIds = canEdit ? selection.ids : null;
  const tickedAmong = (some) => some.map(({ plot }) => plot).filter(({ id }) => tickedIds?.has(id));
  const ticked = tickedAmong(rows);
  const canAdd = canEdit && !tickedIds;

  return (
    <>
      <PlotList
        rows={found}
        heading={
          <>
            {heading}
            <View style={!largeText && styles.row}>
              <View style={!largeText && styles.search}>
                <SearchBox label={t('plots.home.search')} query={query} onChange={setQuery} />
              </View>
              {canEdit && <SelectLink selection={selection} rows={found} />}
            </View>
          </>
        }
        underAddButton={canAdd}
        tickedIds={tickedIds}
        onOpen={open}
        onTick={canEdit ? selection.toggle : undefined}
      />
      {canAdd && (
        <AddButton label={t('plots.home.add')} onPress={() => navigation.navigate('PlotEditor')} />
      )}
      {tickedIds && (
        <SelectionBar
          plots={ticked}
          hiddenCount={ticked.length - tickedAmong(found).length}
          onApplied={selection.startEmpty}
          onDone={selection.stop}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  search: { flex: 1 },
});
