import { driverText } from '@leafwall/core/wording/driverText.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import NoticeBox from '../../components/status/NoticeBox';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import RiskBadge from './RiskBadge';

/** Why a model gives each day its index, and where the model comes from. */
export default function ModelDrivers({
  model: { id, kind, source, experimental },
  days,
  trusted,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SlideUpPanel title={t(`infection.model.${id}`)} onClose={onClose}>
      <Words variant="caption">
        {t(`risk.meaning.${kind}`)} {t('risk.source', { source })}
      </Words>
      {experimental && (
        <NoticeBox
          tone="caution"
          title={t('risk.experimental')}
          message={t('risk.experimentalNote')}
        />
      )}
      {days.map((risk) => (
        <View key={risk.day} style={styles.day}>
          <View style={styles.top}>
            <Words variant="heading">{format.day(risk.day, 'withWeekday')}</Words>
            <RiskBadge risk={risk} trusted={trusted} />
          </View>
          {risk.drivers.map((driver) => (
            <Words key={driver.code}>{driverText(driver, t, format)}</Words>
          ))}
        </View>
      ))}
    </SlideUpPanel>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.edge },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
