import { MAX_BOUNDARY_CORNERS } from '@leafwall/core/records/limits.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TickRow from '../../../components/inputs/TickRow';
import Panel from '../../../components/layout/Panel';
import PlotOutline from '../../../components/map/PlotOutline';
import NoticeBox from '../../../components/status/NoticeBox';
import StatusPill from '../../../components/status/StatusPill';
import { space } from '../../../constants/metrics';
import { useFormat } from '../../../hooks/useFormat';

function FieldRow({ field, ticked, onTick }) {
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
  return (
    <Panel style={styles.card}>
      <TickRow
        leading={<PlotOutline boundary={field.boundary} size={48} />}
        title={field.name}
        subtitle={[format.measure('area', field.areaHa), ...field.details.filter(Boolean)].join(
          ' · ',
        )}
        ticked={ticked}
        onChange={(wanted) => onTick([field], wanted)}
      />
      {field.twinName && (
        <StatusPill tone="caution" label={t('imports.twin', { name: field.twinName })} />
      )}
    </Panel>
  );
}

export default memo(FieldRow);

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
});
