import { useTranslation } from 'react-i18next';
import FactRow from '../../../components/content/FactRow';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import { useFormat } from '../../../hooks/useFormat';

export default function ScanFacts({ scan, plot }) {
  const { t } = useTranslation();
  const { measure } = useFormat();
  return (
    <Panel icon="information-circle-outline" title={t('scans.facts.title')}>
      <FactRow name={t('scans.facts.gaps')} value={measure('percent', 100 * scan.gapShare)} />
      <Words variant="caption">{t('scans.facts.gapsNote')}</Words>
      <FactRow name={t('scans.facts.stretch')} value={measure('length', scan.stretchM, 1)} />
      <FactRow name={t('scans.facts.rowSpacing')} value={measure('length', plot.rowSpacingM)} />
      <FactRow name={t('scans.facts.marker')} value={measure('markerSide', scan.markerSideMm)} />
      <FactRow name={t('scans.count.label')} value={measure('count', scan.photoCount)} />
      {scan.photosSkipped > 0 && (
        <>
          <FactRow name={t('scans.facts.skipped')} value={measure('count', scan.photosSkipped)} />
          <Words variant="caption">{t('scans.facts.skippedNote')}</Words>
        </>
      )}
      <FactRow name={t('scans.facts.points')} value={measure('count', scan.points)} />
    </Panel>
  );
}
