import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changedFields } from '../../utils/changedFields';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useRecords } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

/**
 * For a screen that adds, edits or deletes one record and then closes. `saved` and the `others` of
 * its collection are as they were when it opened. `deletion.run` takes the question to ask first.
 */
export function useRecordEditor(collection, id) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const [opened] = useState(useRecords(collection).records);
  const saved = opened.find((record) => record.id === id);

  async function save(fields) {
    if (saved) await writer.update(collection, id, changedFields(saved, fields));
    else await writer.create(collection, fields);
    navigation.goBack();
  }

  const deletion = useAction(async (question) => {
    if (!(await confirm({ ...question, confirmLabel: t('common.delete') }))) return;
    await writer.remove(collection, id);
    navigation.goBack();
  });

  return { saved, others: opened.filter((record) => record !== saved), save, deletion };
}
