import { riskLevel } from '@leafwall/core/advice/risk.js';
import { memo } from 'react';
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
import RiskBadge from '../../Risk/RiskBadge';
import { cropText } from '../cropText';

function PlotCard({ plot, lai, risk, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const facts = [cropText(plot, t), plot.variety, format.measure('area', plot.areaHa)];
  const spoken = [
    plot.name,
    ...facts,
    lai !== null && `${t('terms.measure.lai')} ${format.figure('lai', lai)}`,
    risk && t(`risk.badge.${riskLevel(risk.index)}`, { index: risk.index }),
    plot.unsent && t('plots.home.unsent'),
  ];

  return (
    <Touchable label={spoken.filter(Boolean).join(', ')} onPress={() => onOpen(plot.id)}>
      <Panel style={styles.card}>
        {!largeText && <PlotOutline boundary={plot.boundary} size={64} />}
        <View style={styles.words}>
          <Words variant="heading">{plot.name}</Words>
          <Words variant="caption">{facts.filter(Boolean).join(' · ')}</Words>
          {(risk || plot.unsent) && (
            <View style={styles.badges}>
              <RiskBadge risk={risk} />
              {plot.unsent && (
                <StatusPill
                  tone="caution"
                  icon="cloud-upload-outline"
                  label={t('plots.home.unsent')}
                />
              )}
            </View>
          )}
        </View>
        <View style={styles.lai}>
          <Words variant="title" color={lai === null ? palette.outline : undefined}>
            {format.figure('lai', lai)}
          </Words>
          <Words variant="badge">{t('terms.measure.lai')}</Words>
        </View>
      </Panel>
    </Touchable>
  );
}

export default memo(PlotCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
  lai: { minWidth: 44, alignItems: 'center' },
});
