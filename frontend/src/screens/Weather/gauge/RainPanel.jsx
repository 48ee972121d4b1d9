import { readingsByDay } from '@leafwall/core/weather/rainSeries.js';
import { rainText } from '@leafwall/core/wording/driverText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../../components/buttons/ActionButton';
import IconButton from '../../../components/buttons/IconButton';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import FailureNotice from '../../../components/status/FailureNotice';
import { useRole } from '../../../hooks/account/useRole';
import { useRecords } from '../../../hooks/data/useRecords';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import GaugeForm from './GaugeForm';

/** The past week's rain that cover counts, and where each day's comes from. */
export default function RainPanel({ timeline, facts: { plot, gaugeReadings, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const { records: plots } = useRecords('plots');
  const [entering, setEntering] = useState(false);

  const gauged = readingsByDay(gaugeReadings);
  const days = timeline.filter(
    ({ day, rainMm }) => day <= today && (rainMm !== 0 || gauged.has(day)),
  );
  const remove = useAction((day) =>
    Promise.all(
      gaugeReadings
        .filter((reading) => reading.day === day)
        .map(({ id }) => writer.remove('gaugeReadings', id)),
    ),
  );

  return (
    <Panel icon="rainy-outline" title={t('today.gauge.pastRain')}>
      {days.length === 0 && <Words>{t('today.gauge.dry')}</Words>}
      {days.map(({ day, rainMm }) => (
        <View key={day} style={styles.day}>
          <View style={styles.name}>
            <Words variant="label">{format.day(day, 'withWeekday')}</Words>
            <Words variant="caption">
              {gauged.has(day) ? t('today.gauge.measured') : t('today.gauge.modelled')}
            </Words>
          </View>
          {canEdit && gauged.has(day) && (
            <IconButton
              icon="trash-outline"
              size={20}
              label={t('today.gauge.remove', { day: format.day(day, 'short') })}
              onPress={() => remove.run(day)}
            />
          )}
          <Words variant="heading">{rainText(gauged.get(day)?.rainMm ?? rainMm, format)}</Words>
        </View>
      ))}
      <FailureNotice failure={remove.failure} />
      {canEdit && (
        <ActionButton
          kind="tinted"
          icon="add"
          label={t('today.gauge.action')}
          onPress={() => setEntering(true)}
        />
      )}
      {entering && <GaugeForm plot={plot} plots={plots} onClose={() => setEntering(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
