import { legendRows } from '@leafwall/core/wording/mapText.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { zoneColor } from './zoneColor';

export default function MapLegend({ map }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = legendRows(map, t, format);
  return (
    <View style={{ gap: map.spray ? space.md : space.sm }}>
      {rows.map((row) => (
        <View key={row.index} accessible style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: zoneColor(map, row.index) }]} />
          <View style={styles.words}>
            {map.spray ? <RateLines {...row} /> : <ClassLine {...row} />}
          </View>
        </View>
      ))}
    </View>
  );
}

function ClassLine({ range, area, share }) {
  return (
    <View style={styles.line}>
      <Words variant="label">{range}</Words>
      <Words variant="caption">{`${area} · ${share}`}</Words>
    </View>
  );
}

function RateLines({ name, area, share, water, product, note }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.line}>
        <Words variant="heading">{name}</Words>
        <Words variant="heading">{t('maps.productRate', { product })}</Words>
      </View>
      <View style={styles.line}>
        <Words variant="caption">{`${area} · ${share}`}</Words>
        <Words>{t('maps.waterRate', { water })}</Words>
      </View>
      {note && <StatusPill tone="caution" label={note} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  swatch: {
    width: 20,
    height: 20,
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
