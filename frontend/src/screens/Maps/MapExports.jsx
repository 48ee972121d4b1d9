import { CONTENTS_BY_FORMAT } from '@leafwall/core/records/schemas/exportRequest.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/buttons/ActionButton';
import FailureNotice from '../../components/status/FailureNotice';
import { space } from '../../constants/metrics';
import { useSyncState } from '../../hooks/data/useSyncState';
import { useExport } from '../../hooks/exports/useExport';
import { usePlot } from '../../hooks/plots/usePlot';
import { useAction } from '../../hooks/useAction';

const MAP_FORMATS = ['tiff', 'shp', 'isoxml'];

export default function MapExports({ layer }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { online } = useSyncState();
  const shareExport = useExport();
  const [pressed, setPressed] = useState(null);
  const sharing = useAction((format) => {
    setPressed(format);
    return shareExport({ plotId: plot.id, format, contents: [layer] });
  });

  return (
    <>
      <FailureNotice failure={sharing.failure} />
      <View style={styles.buttons}>
        {MAP_FORMATS.filter((format) => CONTENTS_BY_FORMAT[format].includes(layer)).map(
          (format) => (
            <ActionButton
              key={format}
              kind="tinted"
              icon="share-outline"
              label={t(`exports.format.${format}`)}
              busy={sharing.busy && pressed === format}
              disabled={!online || sharing.busy}
              onPress={() => sharing.run(format)}
              style={styles.button}
            />
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
