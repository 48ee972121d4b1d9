import { dayOf } from '@leafwall/core/time/days.js';
import { clockTimeOf } from '@leafwall/core/time/hours.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../../components/buttons/ActionButton';
import Words from '../../../components/content/Words';
import NoticeBox from '../../../components/status/NoticeBox';
import StatusPill from '../../../components/status/StatusPill';
import { tones } from '../../../constants/colors';
import { radius, space } from '../../../constants/metrics';
import { useRole } from '../../../hooks/account/useRole';
import { usePlot } from '../../../hooks/plots/usePlot';
import { useFormat } from '../../../hooks/useFormat';
import HarvestAheadNotice from '../../Operations/HarvestAheadNotice';

/** The recommended window with the button that plans a spray in it, or why there is none. */
export default function WindowAdvice({ advice: { window, next, underWay, tooOld }, planned }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { canEdit } = useRole();
  const { id: plotId, timeZone } = usePlot();

  if (tooOld) return <NoticeBox tone="neutral" message={t('weather.advice.tooOld')} />;
  if (!window) {
    const message = next ? t('weather.advice.noWindowBefore') : t('weather.advice.noWindow');
    return <NoticeBox tone={next ? 'danger' : 'neutral'} message={message} />;
  }

  const { startsAt, endsAt } = window;
  const plannedFor = dayOf(startsAt, timeZone);
  const startTime = clockTimeOf(startsAt, timeZone);
  const endsThatDay = dayOf(endsAt, timeZone) === plannedFor;
  const end = endsThatDay
    ? format.time(endsAt, timeZone)
    : format.dateTime(endsAt, timeZone, 'weekday');
  const isPlanned = planned.some((work) => work.type === 'spray' && work.plannedFor === plannedFor);

  function planSpray() {
    const model = (next ?? underWay)?.models[0];
    const target = model && t(`infection.model.${model}`);
    navigation.navigate('Dose', { plotId, target, plannedFor, startTime });
  }

  return (
    <View style={styles.box}>
      <View accessible>
        <Words variant="label" color={tones.good.text}>
          {next ? t('weather.advice.lastWindow') : t('weather.advice.nextWindow')}
        </Words>
        <View style={styles.when}>
          <Words variant="title" color={tones.good.text}>
            {format.day(plannedFor, 'withWeekday')}
          </Words>
          <Words variant="title" color={tones.good.text}>
            {startTime} – {end}
          </Words>
        </View>
      </View>
      {window.night && (
        <Words variant="caption" color={tones.good.text}>
          {t('weather.advice.atNight')}
        </Words>
      )}
      <HarvestAheadNotice day={plannedFor} />
      {isPlanned && (
        <StatusPill tone="info" icon="calendar-outline" label={t('weather.advice.planned')} />
      )}
      {canEdit && (
        <ActionButton icon="flask-outline" label={t('weather.advice.plan')} onPress={planSpray} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.input,
    backgroundColor: tones.good.tint,
  },
  when: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
