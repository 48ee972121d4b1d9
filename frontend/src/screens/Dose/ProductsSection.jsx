import { MAX_PRODUCTS_IN_MIX } from '@leafwall/core/records/limits.js';
import { useFormikContext } from 'formik';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import NoticeBox from '../../components/status/NoticeBox';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormField } from '../../hooks/useFormField';
import { productCount, typedProduct } from './doseForm';
import SavedProducts from './SavedProducts';
import TypedProduct from './TypedProduct';

function ProductsSection({ plan, products, target }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { values, setFieldValue } = useFormikContext();
  const { error } = useFormField('productIds');
  const { typedProducts } = values;
  const setTyped = (list) => setFieldValue('typedProducts', list);
  const isFull = productCount(values) >= MAX_PRODUCTS_IN_MIX;
  const canRemove = products.length > 0 || typedProducts.length > 1;

  async function remove(product) {
    const question = {
      title: t('products.removeTyped'),
      message: t('products.removeMessage'),
      confirmLabel: t('products.remove'),
    };
    const isBlank = !product.name && !product.uses[0].labelDose;
    if (isBlank || (await confirm(question)))
      setTyped(typedProducts.filter((one) => one !== product));
  }

  return (
    <>
      {products.length > 0 && plan.sites.length > 0 && (
        <SavedProducts products={products} plan={plan} target={target} isFull={isFull} />
      )}
      {typedProducts.map((product, index) => (
        <TypedProduct
          key={product.key}
          index={index}
          plan={plan}
          onRemove={canRemove && (() => remove(product))}
        />
      ))}
      {error && <NoticeBox tone="danger" message={error} />}
      {isFull ? (
        <Words variant="caption">{t('dose.mixIsFull', { most: MAX_PRODUCTS_IN_MIX })}</Words>
      ) : (
        <ActionButton
          kind="tinted"
          icon="add"
          label={t('dose.typeProduct')}
          onPress={() => setTyped([...typedProducts, typedProduct({ target: target ?? '' })])}
        />
      )}
    </>
  );
}

export default memo(ProductsSection);
