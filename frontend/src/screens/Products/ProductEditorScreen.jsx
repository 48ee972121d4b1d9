import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import ActionButton from '../../components/buttons/ActionButton';
import Form from '../../components/forms/Form';
import FormField from '../../components/forms/FormField';
import LeaveGuard from '../../components/forms/LeaveGuard';
import SubmitButton from '../../components/forms/SubmitButton';
import AnswerPage from '../../components/layout/AnswerPage';
import Panel from '../../components/layout/Panel';
import ProductDetailFields from '../../components/products/ProductDetailFields';
import {
  BLANK_PRODUCT,
  productFormSchema,
  toProduct,
  toProductForm,
} from '../../components/products/productForm';
import FailureNotice from '../../components/status/FailureNotice';
import { useRecordEditor } from '../../hooks/data/useRecordEditor';
import { fold } from '../../utils/textSearch';
import LabelUses from './LabelUses';

const schemaBeside = (others) =>
  object({
    product: productFormSchema.shape({
      name: productFormSchema.fields.name.test('new', { key: 'products.nameTaken' }, (name = '') =>
        others.every((other) => fold(other.name) !== fold(name)),
      ),
    }),
  });

export default function ProductEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { saved, others, save, deletion } = useRecordEditor('products', params?.productId);
  const [schema] = useState(() => schemaBeside(others));
  const remove = () =>
    deletion.run({
      title: t('products.deleteTitle', { name: saved.name }),
      message: t('products.deleteMessage'),
    });

  return (
    <Form
      schema={schema}
      initialValues={{ product: saved ? toProductForm(saved) : BLANK_PRODUCT }}
      onSubmit={({ product }) => save(toProduct(product, t))}
    >
      <AnswerPage footer={<SubmitButton icon="checkmark" label={t('common.save')} />}>
        {!deletion.busy && <LeaveGuard />}
        <Panel>
          <FormField name="product.name" label={t('products.field.name')} />
        </Panel>
        <LabelUses />
        <Panel>
          <ProductDetailFields path="product" />
        </Panel>
        <FailureNotice failure={deletion.failure} />
        {saved && (
          <ActionButton
            kind="destroy"
            icon="trash-outline"
            label={t('products.delete')}
            onPress={remove}
          />
        )}
      </AnswerPage>
    </Form>
  );
}
