import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRefusal } from '../../hooks/data/useRefusal';
import { useFailureText } from '../../hooks/useFailureText';
import BlankState from './BlankState';

/** A BlankState for a deleted record. One that the server refused is not deleted, and says so. */
export default function MissingRecord({ id, ...whenDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textOf = useFailureText();
  const refusal = useRefusal(id);

  if (!refusal) return <BlankState {...whenDeleted} />;
  return (
    <BlankState
      icon="cloud-offline-outline"
      tone="caution"
      title={t('sync.notAcceptedTitle')}
      message={`${textOf(refusal)} ${t('sync.stillOnPhone')}`}
      action={{ label: t('sync.openUnsent'), onPress: () => navigation.navigate('UnsentWork') }}
    />
  );
}
