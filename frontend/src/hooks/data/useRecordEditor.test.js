import { renderHook } from '@testing-library/react-native';
import { useRecordEditor } from './useRecordEditor';
import { useRecords } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ goBack() {} }) }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({}) }));
jest.mock('../useConfirm');
jest.mock('./useRecords');
jest.mock('./useRecordWriter');

test("saving an open form leaves a teammate's change to another field alone", async () => {
  const sprayer = { id: 'blower', name: 'Blower', tankL: 1000 };
  const update = jest.fn();
  useRecordWriter.mockReturnValue({ update });
  useRecords.mockReturnValue({ records: [sprayer] });
  const { result, rerender } = renderHook(() => useRecordEditor('sprayers', 'blower'));

  useRecords.mockReturnValue({ records: [{ ...sprayer, tankL: 600 }] });
  rerender();
  await result.current.save({ name: 'Old blower', tankL: 1000 });

  expect(update).toHaveBeenCalledWith('sprayers', 'blower', { name: 'Old blower' });
});
