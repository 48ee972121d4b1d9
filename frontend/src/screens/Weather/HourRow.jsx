import { figuresOf } from '@leafwall/core/wording/driverText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import NoticeBox from '../../components/status/NoticeBox';
import { palette, tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { RATINGS, reasonsText } from './ratings';
import { hourReadings, READING_ICONS, spokenReadings } from './readings';

const REASONS_ABOUT = {
  tempC: ['cold', 'warm', 'hot'],
  rhPct: ['dryAir'],
  rainMm: ['rain'],
  windMs: ['calm', 'breezy', 'windy'],
  leafWetMin: [],
};
/** Six columns have to fit across a small phone. The opened row follows the system size in full. */
const MOST_TEXT_GROWTH = 1.15;

const CellText = (props) => <Words maxFontSizeMultiplier={MOST_TEXT_GROWTH} {...props} />;

export function HourHeadings() {
  const format = useFormat();
  return (
    <View style={styles.row}>
      <View style={[styles.time, format.hour12 && styles.timeWithAmPm]} />
      {Object.values(READING_ICONS).map((icon) => (
        <View key={icon} style={styles.cell}>
          <Icon name={icon} color={palette.outline} />
        </View>
      ))}
    </View>
  );
}

/** One hour's readings, with those that spoil it in colour. A tap opens its reasons and notes. */
export default function HourRow({ hour, timeZone, passed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  const { icon } = RATINGS[hour.rating];
  const tone = passed ? 'neutral' : RATINGS[hour.rating].tone;
  const time = format.time(hour.time, timeZone);
  const rating = t(`weather.rating.${hour.rating}`);
  const readings = hourReadings(hour, format);
  const spoils = (name) => hour.reasons.some(({ code }) => REASONS_ABOUT[name].includes(code));

  return (
    <View style={styles.hour}>
      <Touchable
        label={`${time}, ${rating}, ${spokenReadings((name) => readings[name].text, t)}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <View style={[styles.time, format.hour12 && styles.timeWithAmPm]}>
          <Icon name={icon} color={tones[tone].mark} />
          <CellText variant="label">{time}</CellText>
        </View>
        {Object.entries(readings).map(([name, { figure, unit }]) => (
          <View
            key={name}
            style={[styles.cell, spoils(name) && { backgroundColor: tones[tone].tint }]}
          >
            <CellText variant="label" color={spoils(name) || passed ? tones[tone].text : undefined}>
              {figure}
            </CellText>
            <CellText variant="caption">{unit}</CellText>
          </View>
        ))}
      </Touchable>
      {open && (
        <View style={styles.details}>
          <NoticeBox
            tone={tone}
            icon={icon}
            title={rating}
            message={reasonsText(hour, t, format)}
          />
          {hour.notes.map((note) => (
            <Words key={note.code} variant="caption">
              {t(`weather.note.${note.code}`, figuresOf(note, format))}
            </Words>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hour: { borderBottomWidth: 1, borderBottomColor: palette.rule },
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { width: 72, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  timeWithAmPm: { width: 84 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 2, borderRadius: space.sm },
  details: { gap: space.sm, paddingBottom: space.md },
});
