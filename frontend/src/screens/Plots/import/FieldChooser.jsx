import { boundaryFields } from '@leafwall/core/geo/boundaryFields.js';
import { cropGroups } from '@leafwall/core/imports/cropGroups.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TextLink from '../../../components/buttons/TextLink';
import Words from '../../../components/content/Words';
import SearchBox from '../../../components/inputs/SearchBox';
import ListPage from '../../../components/layout/ListPage';
import { space } from '../../../constants/metrics';
import { searchBy } from '../../../utils/textSearch';
import ChooserFooter from './ChooserFooter';
import ColumnPicker from './ColumnPicker';
import FieldRow from './FieldRow';
import FileSummary from './FileSummary';
import PlantingSheet from './PlantingSheet';
import { isNewField, useFieldTicks } from './useFieldTicks';

const searchFields = searchBy(({ name, parcelRef, details }) => [
  name,
  parcelRef,
  details.join(' '),
]);

export default function FieldChooser({ file, plots, onAdd, onChooseAnother, onDone }) {
  const { t } = useTranslation();
  const [picks, setPicks] = useState(file.picks);
  const { fields, addedCount, isTicked, tick, markAdded } = useFieldTicks(
    file.fields,
    picks,
    plots,
  );
  const [query, setQuery] = useState('');
  const [pickingColumns, setPickingColumns] = useState(false);
  const [describing, setDescribing] = useState(null);
  const shown = searchFields(fields, query);
  const shownSet = new Set(shown);
  const hidden = fields.filter((field) => isTicked(field) && !shownSet.has(field));

  async function add({ timeZone, ...planting }) {
    const chosen = describing.fields;
    await onAdd(
      chosen.map(({ name, parcelRef, variety, boundary }) => ({
        ...planting,
        name,
        parcelRef,
        variety,
        ...boundaryFields(boundary, timeZone),
      })),
    );
    markAdded(chosen);
    setQuery('');
    // A file of several crops is imported a crop at a time, so the list stays while fields remain.
    const wanted = fields.filter((field) => isNewField(field) || isTicked(field));
    if (wanted.length === chosen.length) onDone();
  }

  return (
    <>
      <ListPage
        data={shown}
        renderItem={({ item }) => (
          <FieldRow
            field={item}
            columns={file.columns}
            picks={picks}
            ticked={isTicked(item)}
            onTick={tick}
          />
        )}
        ListEmptyComponent={<Words centred>{t('imports.noMatch')}</Words>}
        ListHeaderComponent={
          <>
            <FileSummary
              file={file}
              fields={fields}
              onChooseAnother={onChooseAnother}
              onPickColumns={() => setPickingColumns(true)}
            />
            <SearchBox label={t('imports.search')} query={query} onChange={setQuery} />
            <View style={styles.links}>
              <TextLink
                label={t('imports.tickAll')}
                onPress={() => tick(shown.filter(isNewField), true)}
              />
              <TextLink label={t('imports.tickNone')} onPress={() => tick(shown, false)} />
            </View>
          </>
        }
      />
      <ChooserFooter
        groups={cropGroups([...shown.filter(isTicked), ...hidden], picks)}
        addedCount={addedCount}
        hiddenCount={hidden.length}
        onUntickHidden={() => tick(hidden, false)}
        onContinue={setDescribing}
        onDone={onDone}
      />
      {pickingColumns && (
        <ColumnPicker
          file={file}
          picks={picks}
          onChange={setPicks}
          onClose={() => setPickingColumns(false)}
        />
      )}
      {describing && (
        <PlantingSheet
          group={describing}
          onSubmit={add}
          onSkip={() => tick(describing.fields, false)}
          onClose={() => setDescribing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
});
