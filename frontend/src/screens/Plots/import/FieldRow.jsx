import { textIn } from '@leafwall/core/imports/labelFields.js';
import { MAX_BOUNDARY_CORNERS } from '@leafwall/core/records/limits.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FactRow from '../../../components/content/FactRow';
import TickRow from '../../../components/inputs/TickRow';
import Disclosure from '../../../components/layout/Disclosure';
import Panel from '../../../components/layout/Panel';
import PlotOutline from '../../../components/map/PlotOutline';
import NoticeBox from '../../../components/status/NoticeBox';
import StatusPill from '../../../components/status/StatusPill';
import { space } from '../../../constants/metrics';
import { useFormat } from '../../../hooks/useFormat';

function FieldRow({ field, columns, picks, ticked, onTick }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (field.fault) {
    return (
      <NoticeBox
        tone="danger"
        title={t('imports.cannotImport', { name: field.name })}
        message={t(`plots.fault.${field.fault}`, { corners: MAX_BOUNDARY_CORNERS })}
      />
    );
  }
  const facts = [
    format.measure('area', field.areaHa),
    field.parcelRef !== field.name && field.parcelRef,
    textIn(field.details, picks.crop),
    field.variety,
  ];
  return (
    <Panel style={styles.card}>
      <TickRow
        leading={<PlotOutline boundary={field.boundary} size={48} />}
        title={field.name}
        subtitle={facts.filter(Boolean).join(' · ')}
        ticked={ticked}
        onChange={(wanted) => onTick([field], wanted)}
      />
      {field.twinName && (
        <StatusPill tone="caution" label={t('imports.twin', { name: field.twinName })} />
      )}
      {field.mended && <StatusPill tone="info" label={t('imports.mended')} />}
      {field.details.some(Boolean) && (
        <Disclosure label={t('imports.columns.all')}>
          {field.details.map(
            (text, column) =>
              text !== '' && <FactRow key={column} name={columns[column]} value={text} />,
          )}
        </Disclosure>
      )}
    </Panel>
  );
}

export default memo(FieldRow);

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, paddingBottom: space.sm },
});
