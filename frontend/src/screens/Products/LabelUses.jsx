import { MAX_USES } from '@leafwall/core/records/schemas/product.js';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import { BLANK_USE } from '../../components/products/productForm';
import { useConfirm } from '../../hooks/useConfirm';
import LabelUseFields from './LabelUseFields';

export default function LabelUses() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [{ value: uses }, , { setValue }] = useField('product.uses');
  // A removal moves the later uses up, so their fields start afresh.
  const [removals, setRemovals] = useState(0);

  async function remove(index) {
    const title = t('products.removeUse', { number: index + 1 });
    if (
      !(await confirm({
        title,
        message: t('products.removeMessage'),
        confirmLabel: t('products.remove'),
      }))
    )
      return;
    setRemovals(removals + 1);
    setValue(uses.filter((_, other) => other !== index));
  }

  const add = () => setValue([...uses, { ...BLANK_USE, basis: uses.at(-1).basis }]);

  return (
    <>
      {uses.map((_, index) => (
        <LabelUseFields
          key={`${removals} ${index}`}
          index={index}
          onRemove={uses.length > 1 && (() => remove(index))}
        />
      ))}
      {uses.length < MAX_USES && (
        <ActionButton kind="tinted" icon="add" label={t('products.addUse')} onPress={add} />
      )}
    </>
  );
}
