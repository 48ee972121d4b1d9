import { warningsNow } from '@leafwall/core/maps/mapBasis.js';
import {
  mapSourceText,
  prescriptionFacts,
  variableText,
  warningText,
} from '@leafwall/core/wording/mapText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import MapLegend from './MapLegend';

export default function MapDetails({ map, scans }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const warnings = warningsNow(map, plot, scans, useNow());
  const title = t(`maps.title.${map.kind}`, { variable: variableText(map, format) });

  return (
    <>
      <View>
        <Words variant="heading" role="heading">
          {map.spray?.productName ?? title}
        </Words>
        <Words variant="caption">{mapSourceText(map, t, format)}</Words>
      </View>
      <MapLegend map={map} />
      {warnings.map((warning) => (
        <NoticeBox
          key={warning.code}
          tone="caution"
          message={warningText(warning, { t, format, plot })}
        />
      ))}
      {map.spray && (
        <Panel icon="flask-outline" title={t('maps.mixing')}>
          {prescriptionFacts(map, t, format).map((fact) => (
            <FactRow key={fact.name} {...fact} />
          ))}
          <Words variant="caption">{t('mapping.oneMix')}</Words>
        </Panel>
      )}
    </>
  );
}
