import { isOverdue } from '@leafwall/core/spraying/clashes.js';
import { operationDay } from '@leafwall/core/spraying/intervals.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/buttons/IconButton';
import Icon from '../../../components/content/Icon';
import Words from '../../../components/content/Words';
import StatusPill from '../../../components/status/StatusPill';
import { palette } from '../../../constants/colors';
import { space, TOUCH } from '../../../constants/metrics';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';

const LOOKS = {
  planned: { tone: 'info', icon: 'calendar-outline', tick: 'ellipse-outline' },
  done: { tone: 'good', tick: 'checkmark-circle' },
  cancelled: { tone: 'neutral', tick: 'close-circle-outline' },
};
const TICK_SIZE = 32;

/** The type, day and status. With `onFinish`, its tick is a button. */
export default function CardHeading({ operation, timeZone, onFinish }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dayOf(useNow(), timeZone);
  const { type, status, startTime, endTime } = operation;
  const { tone, icon, tick } = LOOKS[status];
  const tickColor = status === 'done' ? palette.action : palette.outline;
  const times = startTime && [startTime, endTime].filter(Boolean).map(format.timeOfDay).join('–');

  return (
    <View style={styles.top}>
      <View style={styles.tick}>
        {onFinish ? (
          <IconButton
            icon={tick}
            size={TICK_SIZE}
            color={tickColor}
            label={t('operations.task.finish')}
            onPress={onFinish}
          />
        ) : (
          <Icon name={tick} size={TICK_SIZE} color={tickColor} />
        )}
      </View>
      <View style={styles.heading}>
        <View>
          <Words variant="heading">{t(`terms.operationType.${type}`)}</Words>
          <Words variant="caption">
            {[format.day(operationDay(operation)), times].filter(Boolean).join(', ')}
          </Words>
        </View>
        {isOverdue(operation, today) ? (
          <StatusPill tone="caution" icon="time-outline" label={t('operations.overdue')} />
        ) : (
          <StatusPill tone={tone} icon={icon} label={t(`terms.operationStatus.${status}`)} />
        )}
      </View>
    </View>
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
