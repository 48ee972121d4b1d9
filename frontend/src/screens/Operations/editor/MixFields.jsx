import { MAX_PRODUCTS_IN_MIX } from '@leafwall/core/records/limits.js';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import MixProductFields from '../../../components/products/MixProductFields';
import { BLANK_MIX_PRODUCT } from '../../../components/products/mixProductForm';
import UndoSlot from '../../../components/status/UndoSlot';
import SavedProductChoice from './SavedProductChoice';

/** The form's `products`, which go on all of `plots`. */
export default function MixFields({ plots }) {
  const { t } = useTranslation();
  const [{ value: products }, , { setValue }] = useField('products');
  // One slot a row: null for a product that is in the form, or else the one that was removed there.
  const [slots, setSlots] = useState(() => products.map(() => null));
  const setSlot = (row, entry) =>
    setSlots(slots.map((slot, other) => (other === row ? entry : slot)));

  function renderRow(removed, row) {
    const index = slots.slice(0, row).filter((slot) => !slot).length;
    function remove() {
      setSlot(row, products[index]);
      setValue(products.filter((_entry, other) => other !== index));
    }
    function undo() {
      setSlot(row, null);
      setValue([...products.slice(0, index), removed, ...products.slice(index)]);
    }
    const name = removed?.name || t('operations.product', { number: index + 1 });
    return (
      <UndoSlot
        key={row}
        removed={Boolean(removed)}
        message={t('operations.productRemoved', { name })}
        onUndo={undo}
      >
        <MixProductFields index={index} onRemove={remove} />
      </UndoSlot>
    );
  }

  function add(entry) {
    setSlots([...products.map(() => null), null]);
    setValue([...products, entry]);
  }

  return (
    <>
      {slots.map(renderRow)}
      {products.length < MAX_PRODUCTS_IN_MIX && (
        <>
          <SavedProductChoice key={products.length} plots={plots} onChoose={add} />
          <ActionButton
            kind="tinted"
            icon="add"
            label={t('operations.addProduct')}
            onPress={() => add(BLANK_MIX_PRODUCT)}
          />
        </>
      )}
    </>
  );
}
