import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import { useRole } from '../../../hooks/account/useRole';
import TapePanel from './TapePanel';

export default function TapeButton({ plot }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const [measuring, setMeasuring] = useState(false);

  if (!canEdit) return null;
  return (
    <>
      <ActionButton
        kind="tinted"
        icon="resize-outline"
        label={t('canopy.tape.measure')}
        onPress={() => setMeasuring(true)}
      />
      {measuring && <TapePanel plot={plot} onClose={() => setMeasuring(false)} />}
    </>
  );
}
