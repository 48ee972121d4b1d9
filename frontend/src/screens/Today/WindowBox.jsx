import { durationText } from '@leafwall/core/wording/sprayerSettingText.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import NoticeBox from '../../components/status/NoticeBox';
import { palette, tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { windowCautions, windowSpan } from './windowText';

/** The window that `windowFor` offers, with its cautions, or why there is none. */
export default function WindowBox({ offer, timeZone, now }) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat(), timeZone, now };
  if (!offer.window) {
    return <NoticeBox tone="caution" message={t(`today.window.none.${offer.none}`)} />;
  }

  const { day, hours } = windowSpan(offer.window, wording);
  return (
    <View accessible style={styles.box}>
      <Words variant="caption">
        {offer.timed ? t('today.window.best') : t('today.window.next')}
      </Words>
      <View style={styles.when}>
        <Words variant="title">{day}</Words>
        <Words variant="title">{hours}</Words>
      </View>
      {offer.jobHours !== null && (
        <Words variant="caption">
          {t('today.window.job', { duration: durationText(offer.jobHours, t) })}
        </Words>
      )}
      {windowCautions(offer, wording).map((caution) => (
        <View key={caution} style={styles.caution}>
          <Icon name="warning-outline" size={16} color={tones.caution.text} />
          <Words variant="caption" color={tones.caution.text} style={styles.cautionText}>
            {caution}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2, padding: space.md, borderRadius: radius.input, backgroundColor: palette.rule },
  when: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  caution: { flexDirection: 'row', gap: space.xs },
  cautionText: { flex: 1 },
});
