import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/metrics';
import IconButton from '../buttons/IconButton';
import InputBox from './InputBox';

export default function SearchBox({ label, query, onChange }) {
  const { t } = useTranslation();
  return (
    <InputBox
      icon="search-outline"
      label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
    >
      {query !== '' && (
        <IconButton
          icon="close"
          size={20}
          label={t('plots.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
