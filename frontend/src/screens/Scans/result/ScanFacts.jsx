import { engineVersionOf } from '@leafwall/core/canopy/canopy.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../../components/content/FactRow';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import { useFormat } from '../../../hooks/useFormat';

export default function ScanFacts({ scan, plot }) {
  const { t } = useTranslation();
  const { measure, number } = useFormat();
  const used = scan.fit?.photosPlaced ?? scan.photoCount - scan.photosSkipped;
  return (
    <Panel icon="information-circle-outline" title={t('scans.facts.title')}>
      <Words variant="caption">{t('scans.result.meaning')}</Words>
      <FactRow name={t('scans.facts.gaps')} value={measure('percent', 100 * scan.gapShare)} />
      <FactRow name={t('scans.facts.stretch')} value={measure('length', scan.stretchM, 1)} />
      <FactRow name={t('scans.facts.rowSpacing')} value={measure('length', plot.rowSpacingM)} />
      <FactRow name={t('scans.facts.marker')} value={measure('markerSide', scan.markerSideMm)} />
      <FactRow
        name={t('scans.facts.used')}
        value={t('scans.upload.count', { sent: used, total: scan.photoCount })}
      />
      {used < scan.photoCount && <Words variant="caption">{t('scans.facts.skippedNote')}</Words>}
      <FactRow
        name={t('scans.facts.fit')}
        value={scan.fit && t('scans.facts.pixels', { pixels: number(scan.fit.reprojectionPx, 2) })}
      />
      <FactRow name={t('scans.facts.points')} value={measure('count', scan.points)} />
      <FactRow name={t('scans.facts.engine')} value={engineVersionOf(scan)} />
    </Panel>
  );
}
