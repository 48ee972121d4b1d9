import { FlatList } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle';
import AboveKeyboard from './AboveKeyboard';

/** A virtualised ScrollPage. It takes the props of a FlatList. */
export default function ListPage({ underAddButton, ...listProps }) {
  const pageStyle = usePageStyle(underAddButton);
  return (
    <AboveKeyboard>
      <FlatList
        keyboardShouldPersistTaps="handled"
        // Android would detach a row that the keyboard hides, and close the panel opened from it.
        removeClippedSubviews={false}
        contentContainerStyle={pageStyle}
        ListHeaderComponentStyle={{ gap: pageStyle.gap }}
        {...listProps}
      />
    </AboveKeyboard>
  );
}
