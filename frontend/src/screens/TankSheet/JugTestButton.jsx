import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import JugTestPanel from '../Sprayers/JugTestPanel';

/** Opens the jug test at the first setting of `sprays` that names a nozzle. */
export default function JugTestButton({ sprays }) {
  const { t } = useTranslation();
  const [testing, setTesting] = useState(false);
  const spray = sprays.find(({ setting }) => setting?.nozzle);
  if (!spray) return null;

  return (
    <>
      <ActionButton
        kind="tinted"
        icon="timer-outline"
        label={t('sprayers.jug.title')}
        onPress={() => setTesting(true)}
      />
      {testing && (
        <JugTestPanel
          sprayer={spray.savedSprayer}
          setting={spray.setting}
          onClose={() => setTesting(false)}
        />
      )}
    </>
  );
}
