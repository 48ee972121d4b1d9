import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconDisc from '../../components/content/IconDisc';
import Words from '../../components/content/Words';
import StatusPill from '../../components/status/StatusPill';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { NEED_LOOKS, needText, plannedText } from './needText';

/** What is needed and why. `place` goes above it. */
export default function NeedHeading({ need, place, timeZone, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const { title, lines } = needText(need, { t, format, timeZone, now });
  return (
    <View accessible style={styles.heading}>
      {!largeText && <IconDisc {...NEED_LOOKS[need.type]} />}
      <View style={styles.words}>
        {place && <Words variant="badge">{place}</Words>}
        <Words variant="heading" role="heading">
          {title}
        </Words>
        {lines.map((line) => (
          <Words key={line} variant="caption">
            {line}
          </Words>
        ))}
        {need.plannedFor && (
          <StatusPill
            tone="info"
            icon="calendar-outline"
            label={plannedText(need, { t, format })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
});
