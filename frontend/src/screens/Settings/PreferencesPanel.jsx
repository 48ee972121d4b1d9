import { LANGUAGE_CODES, UNIT_SYSTEMS } from '@leafwall/core/records/enums.js';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import { useProfile } from '../../hooks/account/useProfile';
import { useAction } from '../../hooks/useAction';

// Never translated, so that someone who chose the wrong one can find their own.
const LANGUAGE_NAMES = { en: 'English', it: 'Italiano', es: 'Español' };

export default function PreferencesPanel() {
  const { t } = useTranslation();
  const { profile, updateProfile } = useProfile();
  const { run: change, failure } = useAction(updateProfile);

  return (
    <Panel>
      <ChoiceGroup
        label={t('settings.units')}
        options={UNIT_SYSTEMS}
        labelOf={(units) => t(`settings.unitSystem.${units}`)}
        value={profile.units}
        onChange={(units) => change({ units })}
      />
      <ChoiceGroup
        label={t('settings.language')}
        options={[null, ...LANGUAGE_CODES]}
        labelOf={(language) => LANGUAGE_NAMES[language] ?? t('settings.phoneLanguage')}
        value={profile.language}
        onChange={(language) => change({ language })}
      />
      <FailureNotice failure={failure} />
    </Panel>
  );
}
