import { operationDay } from '@leafwall/core/spraying/intervals.js';
import { productText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardActions from '../../components/buttons/CardActions';
import IconButton from '../../components/buttons/IconButton';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import Disclosure from '../../components/layout/Disclosure';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { space, TOUCH } from '../../constants/metrics';
import { useRole } from '../../hooks/account/useRole';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlot } from '../../hooks/plots/usePlot';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import ClashNotices from './ClashNotices';
import MissingNotice from './MissingNotice';
import SprayFacts from './SprayFacts';

const LOOKS = {
  planned: { tone: 'info', icon: 'calendar-outline', tick: 'ellipse-outline' },
  done: { tone: 'good', tick: 'checkmark-circle' },
  cancelled: { tone: 'neutral', tick: 'close-circle-outline' },
};
const TICK_SIZE = 32;

export default function OperationCard({ operation, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const { canEdit } = useRole();
  const { update } = useRecordWriter();
  const cancel = useAction(() => update('operations', operation.id, { status: 'cancelled' }));
  const { status, type } = operation;
  const { tone, icon, tick } = LOOKS[status];
  const tickColor = status === 'done' ? palette.action : palette.outline;
  const canFinish = canEdit && status === 'planned';
  const products = operation.products.map(({ name, dosePerHa, unit }) =>
    [name, dosePerHa && productText(format, dosePerHa, unit, 'perArea')]
      .filter(Boolean)
      .join(' · '),
  );
  const typeName = t(`terms.operationType.${type}`);
  const actions = [
    { label: t('common.edit'), onPress: () => onOpen('edit') },
    canFinish && { label: t('operations.cancel'), destroys: true, onPress: cancel.run },
  ].filter(Boolean);

  return (
    <Panel>
      <View style={styles.top}>
        <View style={styles.tick}>
          {canFinish ? (
            <IconButton
              icon={tick}
              size={TICK_SIZE}
              color={tickColor}
              label={t('operations.task.finish')}
              onPress={() => onOpen('finish')}
            />
          ) : (
            <Icon name={tick} size={TICK_SIZE} color={tickColor} />
          )}
        </View>
        <View style={styles.heading}>
          <View>
            <Words variant="heading">{typeName}</Words>
            <Words variant="caption">
              {[format.day(operationDay(operation)), operation.startTime]
                .filter(Boolean)
                .join(', ')}
            </Words>
          </View>
          <StatusPill tone={tone} icon={icon} label={t(`terms.operationStatus.${status}`)} />
        </View>
      </View>
      {products.length > 0 && <Words variant="label">{products.join('\n')}</Words>}
      {operation.notes && <Words>{operation.notes}</Words>}
      {operation.unsent && (
        <StatusPill tone="caution" icon="cloud-upload-outline" label={t('operations.unsent')} />
      )}
      <ClashNotices operation={operation} plot={plot} />
      <MissingNotice operation={operation} />
      {type === 'spray' && (
        <Disclosure label={t('operations.sprayDetails')}>
          <SprayFacts spray={operation} />
        </Disclosure>
      )}
      <FailureNotice failure={cancel.failure} />
      {canEdit && <CardActions subject={typeName} actions={actions} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  tick: { width: TOUCH, alignItems: 'center', marginLeft: -space.sm },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
