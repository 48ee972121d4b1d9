import { boundaryFields } from '@leafwall/core/geo/boundaryFields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../../../components/buttons/ActionButton';
import TextLink from '../../../components/buttons/TextLink';
import Words from '../../../components/content/Words';
import SearchBox from '../../../components/inputs/SearchBox';
import ListPage from '../../../components/layout/ListPage';
import Panel from '../../../components/layout/Panel';
import NoticeBox from '../../../components/status/NoticeBox';
import { palette } from '../../../constants/colors';
import { space } from '../../../constants/metrics';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { phoneTimeZone } from '../../../utils/phoneTimeZone';
import { search } from '../../../utils/textSearch';
import FieldRow from './FieldRow';
import PlantingSheet from './PlantingSheet';
import { isNewField, useFieldTicks } from './useFieldTicks';

/** What a letter becomes when its file is not in the encoding that it claims. */
const UNREADABLE_LETTER = '\uFFFD';

const textOf = ({ name, details }) => [name, ...details].join(' ');

function FileSummary({ file, fields, onChooseAnother }) {
  const { t } = useTranslation();
  const twins = fields.filter((field) => field.twinName).length;
  return (
    <Panel
      icon="document-outline"
      title={t('imports.found', { count: fields.length })}
      link={{ label: t('imports.another'), onPress: onChooseAnother }}
    >
      <Words variant="caption">{file.name}</Words>
      {twins > 0 && <Words>{t('imports.twins', { count: twins })}</Words>}
      {file.skipped > 0 && <Words>{t('imports.skipped', { count: file.skipped })}</Words>}
      {fields.some(({ name }) => name.includes(UNREADABLE_LETTER)) && (
        <NoticeBox tone="caution" message={t('imports.unreadableLetters')} />
      )}
    </Panel>
  );
}

export default function FieldChooser({ file, plots, onChooseAnother, onDone }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const writer = useRecordWriter();
  const { fields, isTicked, tick } = useFieldTicks(file.fields, plots);
  const [query, setQuery] = useState('');
  const [describing, setDescribing] = useState(false);
  const [addedCount, setAddedCount] = useState(0);
  const shown = search(fields, query, textOf);
  // A field that the search hides is never added, or olives would be saved as vines unseen.
  const chosen = shown.filter(isTicked);

  async function add(planting) {
    const phoneZone = phoneTimeZone();
    const toPlot = ({ name, boundary }) => ({
      ...planting,
      name,
      ...boundaryFields(boundary, phoneZone),
    });
    await writer.createMany('plots', chosen.map(toPlot));
    tick(chosen, false);
    setQuery('');
    setAddedCount(addedCount + chosen.length);
    // A file of several crops is imported a crop at a time, so the list stays while new fields remain.
    if (chosen.filter(isNewField).length === fields.filter(isNewField).length) onDone();
  }

  return (
    <>
      <ListPage
        data={shown}
        renderItem={({ item }) => <FieldRow field={item} ticked={isTicked(item)} onTick={tick} />}
        ListEmptyComponent={<Words centred>{t('imports.noMatch')}</Words>}
        ListHeaderComponent={
          <>
            <FileSummary file={file} fields={fields} onChooseAnother={onChooseAnother} />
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
      <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
        {addedCount > 0 && (
          <NoticeBox
            tone="good"
            message={t('imports.added', { count: addedCount })}
            action={{ label: t('navigation.backToPlots'), onPress: onDone }}
          />
        )}
        <ActionButton
          label={
            chosen.length > 0
              ? t('imports.continue', { count: chosen.length })
              : t('imports.noneTicked')
          }
          disabled={chosen.length === 0}
          onPress={() => setDescribing(true)}
        />
      </View>
      {describing && (
        <PlantingSheet count={chosen.length} onSubmit={add} onClose={() => setDescribing(false)} />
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
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.edge,
    backgroundColor: palette.surface,
  },
});
