import { riskLevel } from '@leafwall/core/advice/risk.js';
import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/buttons/Touchable';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import PlotOutline from '../../../components/map/PlotOutline';
import StatusPill from '../../../components/status/StatusPill';
import { palette } from '../../../constants/colors';
import { space } from '../../../constants/metrics';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { riskTone } from '../../Risk/riskTone';
import { cropText } from '../cropText';

function riskPill({ index, model }, t) {
  const level = t(`risk.badge.${riskLevel(index)}`, { index });
  // At 0 every model ties, and naming one would mislead.
  return { tone: riskTone(index), label: level, about: index > 0 && t(`infection.model.${model}`) };
}

const pillsOf = ({ plot, risk, rise, noEntryUntil }, t, format) =>
  [
    risk && riskPill(risk, t),
    rise && {
      tone: riskTone(rise.index),
      icon: 'trending-up-outline',
      label: t('risk.rise', { index: rise.index }),
      about: t(`infection.model.${rise.model}`),
    },
    noEntryUntil && {
      tone: 'danger',
      icon: 'hand-left-outline',
      label: t('today.need.noEntry', {
        when: format.dateTime(noEntryUntil, plot.timeZone, 'short'),
      }),
    },
    plot.unsent && { tone: 'caution', icon: 'cloud-upload-outline', label: t('plots.home.unsent') },
  ].filter(Boolean);

/** A row of `plotRows`. */
function PlotCard({ row, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const { plot, lai } = row;
  const facts = [cropText(plot, t), plot.variety, format.measure('area', plot.areaHa)];
  const pills = pillsOf(row, t, format);
  const spoken = [
    plot.name,
    ...facts,
    lai !== null && `${t('terms.measure.lai')} ${format.figure('lai', lai)}`,
    ...pills.flatMap(({ label, about }) => [label, about]),
  ];

  return (
    <Touchable label={spoken.filter(Boolean).join(', ')} onPress={() => onOpen(plot.id)}>
      <Panel style={styles.card}>
        <View style={styles.top}>
          {!largeText && <PlotOutline boundary={plot.boundary} size={52} />}
          <View style={styles.words}>
            <Words variant="heading">{plot.name}</Words>
            <Words variant="caption">{facts.filter(Boolean).join(' · ')}</Words>
          </View>
          <View style={styles.lai}>
            <Words variant="title" color={lai === null ? palette.outline : undefined}>
              {format.figure('lai', lai)}
            </Words>
            <Words variant="badge">{t('terms.measure.lai')}</Words>
          </View>
        </View>
        {pills.map(({ about, ...pill }) => (
          <View key={pill.label} style={styles.status}>
            <StatusPill {...pill} />
            {about && <Words variant="label">{about}</Words>}
          </View>
        ))}
      </Panel>
    </Touchable>
  );
}

// Rows are made anew each minute, and few of them differ.
export default memo(PlotCard, isEqual);

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  lai: { minWidth: 44, alignItems: 'center' },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
