import { tankMixes } from '@leafwall/core/spraying/tankMix.js';
import {
  durationText,
  groupedBySetting,
  mixHours,
  settingSection,
  withSettings,
} from '@leafwall/core/wording/sprayerSettingText.js';
import { sum } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import FirstFew from '../../components/layout/FirstFew';
import Panel from '../../components/layout/Panel';
import SheetSection from '../../components/products/SheetSection';
import { useFormat } from '../../hooks/useFormat';

const SETTINGS_AT_A_TIME = 2;

/** How to set the plan's saved sprayer, and how long the job takes. */
function SettingsPanel({ plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { savedSprayer } = plan;
  const sprays = withSettings(
    plan.operations.map((one, index) => ({ ...one, plot: plan.plots[index].plot, savedSprayer })),
  );
  const hours = sum(tankMixes(sprays), (mix) => mixHours(mix.sprays));

  return (
    <Panel icon="speedometer-outline" title={savedSprayer.name}>
      <FactRow name={t('tankSheet.takes')} value={durationText(hours, t)} />
      <FirstFew items={groupedBySetting(sprays)} step={SETTINGS_AT_A_TIME}>
        {(group, index) => (
          <SheetSection key={index} {...settingSection(group, sprays, { t, format })} />
        )}
      </FirstFew>
    </Panel>
  );
}

export default memo(SettingsPanel);
