import { FlatList } from 'react-native';
import { usePageStyle } from '../hooks/usePageStyle';
import AboveKeyboard from './AboveKeyboard';

/** A virtualised ScrollPage. It takes the props of a FlatList. */
export default function ListPage({ underAddButton, ...listProps }) {
  const pageStyle = usePageStyle(underAddButton);
  return (
    <AboveKeyboard>
      <FlatList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyle}
        ListHeaderComponentStyle={{ gap: pageStyle.gap }}
        {...listProps}
      />
    </AboveKeyboard>
  );
}
