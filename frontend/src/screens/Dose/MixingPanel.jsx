import { tankMixes } from '@leafwall/core/spraying/tankMix.js';
import { tankSections, totalSection } from '@leafwall/core/wording/tankSheet.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import SheetSection from '../../components/products/SheetSection';
import { useFormat } from '../../hooks/useFormat';

function MixingPanel({ operations }) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat() };
  const mixes = tankMixes(operations);
  const [mix] = mixes;
  const isOneTank = mix.fullTanks + (mix.lastTank ? 1 : 0) === 1;

  return (
    <Panel icon="beaker-outline" title={t('dose.mixing')}>
      {mixes.length > 1 ? (
        <Words>{t('dose.severalMixes', { mixes: mixes.length })}</Words>
      ) : (
        <>
          {tankSections(mix, wording).map((section) => (
            <SheetSection key={section.heading} {...section} />
          ))}
          {!isOneTank && <SheetSection {...totalSection(mix, wording)} />}
        </>
      )}
    </Panel>
  );
}

export default memo(MixingPanel);
