import { usesOn } from '@leafwall/core/spraying/labelUses.js';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField';
import TickRow from '../../components/inputs/TickRow';
import LabelDoseFields from '../../components/products/LabelDoseFields';
import LabelLimitFields from '../../components/products/LabelLimitFields';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormField } from '../../hooks/useFormField';
import DoseChoice from '../Dose/DoseChoice';
import { productCount, typedProduct } from '../Dose/doseForm';
import SavedProduct from '../Dose/SavedProduct';

const TYPED = 'typedProducts[0]';

/** One product, saved or typed. The others are listed only while none is ticked. */
export default function PrescriptionProduct({ plan, products }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { values, setFieldValue } = useFormikContext();
  const { error } = useFormField('productIds');
  const [typed] = values.typedProducts;
  const [putAside, setPutAside] = useState(null);
  const isChoosing = productCount(values) === 0;

  const offers = products.map((product) => ({
    product,
    uses: usesOn(product, plot).map((index) => product.uses[index]),
    ticked: values.productIds.includes(product.id),
  }));
  const fitting = offers.filter(({ uses, ticked }) => ticked || uses.length > 0);

  function setTyping(isTyping) {
    setPutAside(typed);
    setFieldValue('typedProducts', isTyping ? [putAside ?? typedProduct()] : []);
  }

  return (
    <>
      {fitting
        .filter(({ ticked }) => ticked || isChoosing)
        .map((offer) => (
          <SavedProduct
            key={offer.product.id}
            {...offer}
            plan={plan}
            onChange={(on) => setFieldValue('productIds', on ? [offer.product.id] : [])}
          />
        ))}
      {(isChoosing || (typed && fitting.length > 0)) && (
        <TickRow title={t('dose.typeProduct')} ticked={Boolean(typed)} onChange={setTyping} />
      )}
      {error && <NoticeBox tone="danger" message={error} />}
      {typed && (
        <>
          <FormField name={`${TYPED}.name`} label={t('products.field.name')} />
          <LabelDoseFields path={`${TYPED}.uses[0]`} />
          {plan.lines[0].entry && <DoseChoice line={plan.lines[0]} plan={plan} />}
          <LabelLimitFields path={`${TYPED}.uses[0]`} />
        </>
      )}
    </>
  );
}
