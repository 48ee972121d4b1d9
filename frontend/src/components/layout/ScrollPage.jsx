import { ScrollView } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle';
import AboveKeyboard from './AboveKeyboard';

export default function ScrollPage(scrollProps) {
  const pageStyle = usePageStyle();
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
