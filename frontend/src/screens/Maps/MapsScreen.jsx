import { layerOf, MAP_KINDS, MAP_VARIABLES } from '@leafwall/core/records/schemas/map.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import FailureState from '../../components/status/FailureState';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { usePlot } from '../../hooks/plots/usePlot';
import { useMaps } from '../../hooks/spraying/useMaps';
import { usePageStyle } from '../../hooks/usePageStyle';
import MapBuilder from './MapBuilder';
import MapDetails from './MapDetails';
import MapExports from './MapExports';
import PrescriptionPanel from './PrescriptionPanel';
import ZoneMap from './ZoneMap';

export default function MapsScreen() {
  const { t } = useTranslation();
  const plot = usePlot();
  const pageStyle = usePageStyle();
  const { layers, scans, loading, failure, retry, build } = useMaps(plot);
  const [kind, setKind] = useState('variability');
  const [variable, setVariable] = useState('lai');
  const [prescribing, setPrescribing] = useState(false);

  if (failure) return <FailureState failure={failure} onRetry={retry} />;
  if (loading) return <BusyState message={t('maps.loading')} />;

  const layer = layerOf({ kind, variable });
  const { map, stored, outdated, shapes } = layers[layer];
  // As the panel's key, this brings it back to the legend after each build.
  const builds = Object.values(layers).map((built) => built.map?.createdAt);
  return (
    <>
      <View style={styles.map}>
        <ZoneMap map={map} zones={shapes.zones} scans={scans} />
      </View>
      <ScrollView
        key={builds.join()}
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={pageStyle}
      >
        <View style={styles.choices}>
          <ChoiceGroup
            options={MAP_KINDS}
            labelOf={(option) => t(`maps.kind.${option}`)}
            value={kind}
            onChange={setKind}
          />
          {kind === 'variability' && (
            <ChoiceGroup
              options={MAP_VARIABLES}
              labelOf={(option) => option.toUpperCase()}
              value={variable}
              onChange={setVariable}
            />
          )}
        </View>
        <FailureNotice
          failure={shapes.failure}
          action={{ label: t('common.retry'), onPress: shapes.retry }}
        />
        <View key={layer} style={styles.layer}>
          {map && <MapDetails map={map} scans={scans} />}
          {map && <MapExports layer={layer} />}
          <MapBuilder
            layer={layer}
            map={map}
            outdated={outdated}
            scans={scans}
            onBuild={build}
            onPrescribe={() => setPrescribing(true)}
          />
        </View>
      </ScrollView>
      {prescribing && (
        <PrescriptionPanel
          previous={stored}
          scans={scans}
          onBuild={build}
          onClose={() => setPrescribing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: '42%' },
  panel: {
    flex: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  choices: { gap: space.sm },
  layer: { gap: space.md },
});
