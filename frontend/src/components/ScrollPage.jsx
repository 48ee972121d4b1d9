import { ScrollView } from 'react-native';
import { usePageStyle } from '../hooks/usePageStyle';
import AboveKeyboard from './AboveKeyboard';

export default function ScrollPage({ underAddButton, ...scrollProps }) {
  const pageStyle = usePageStyle(underAddButton);
  return (
    <AboveKeyboard>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyle}
        {...scrollProps}
      />
    </AboveKeyboard>
  );
}
