import { riskLevel } from '@leafwall/core/advice/risk.js';
import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/buttons/Touchable';
import Icon from '../../../components/content/Icon';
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

/** A row of `plotRows`. `ticked` is undefined unless the user is selecting plots. */
function PlotCard({ row, ticked, onOpen, onTick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const { plot, lai } = row;
  const selecting = ticked !== undefined;
  const reference = plot.parcelRef !== plot.name && plot.parcelRef;
  const facts = [cropText(plot, t), plot.variety, format.measure('area', plot.areaHa), reference];
  const pills = pillsOf(row, t, format);
  const spoken = [
    plot.name,
    ...facts,
    lai !== null && `${t('terms.measure.lai')} ${format.figure('lai', lai)}`,
    ...pills.flatMap(({ label, about }) => [label, about]),
  ];

  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={ticked}
      onPress={() => (selecting ? onTick(plot.id) : onOpen(plot.id))}
      onLongPress={onTick && (() => onTick(plot.id))}
    >
      <Panel style={[styles.card, ticked && styles.ticked]}>
        <View style={styles.top}>
          {selecting && (
            <Icon
              name={ticked ? 'checkbox' : 'square-outline'}
              size={24}
              color={ticked ? palette.action : palette.outline}
            />
          )}
          {!largeText && <PlotOutline boundary={plot.boundary} size={selecting ? 32 : 52} />}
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
  ticked: { borderColor: palette.action },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  lai: { minWidth: 44, alignItems: 'center' },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
