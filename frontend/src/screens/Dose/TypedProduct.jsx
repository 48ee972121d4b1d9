import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField';
import TickRow from '../../components/inputs/TickRow';
import Panel from '../../components/layout/Panel';
import LabelDoseFields from '../../components/products/LabelDoseFields';
import LabelLimitFields from '../../components/products/LabelLimitFields';
import ProductDetailFields from '../../components/products/ProductDetailFields';
import TargetField from '../../components/products/TargetField';
import { useRole } from '../../hooks/account/useRole';
import DoseChoice from './DoseChoice';

export default function TypedProduct({ index, plan, onRemove }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const path = `typedProducts[${index}]`;
  const [{ value: product }, , { setValue }] = useField(path);
  const line = plan.lines.find(({ key }) => key === product.key);

  return (
    <Panel
      icon="create-outline"
      title={t('dose.typedProduct')}
      link={onRemove && { label: t('products.remove'), onPress: onRemove }}
    >
      <FormField name={`${path}.name`} label={t('products.field.name')} />
      <TargetField name={`${path}.target`} />
      <LabelDoseFields path={`${path}.uses[0]`} />
      {line.entry && <DoseChoice line={line} plan={plan} />}
      <LabelLimitFields path={`${path}.uses[0]`} />
      {canEdit && (
        <>
          <ProductDetailFields path={path} />
          <TickRow
            title={t('dose.saveProduct')}
            subtitle={line.isNameTaken ? t('products.nameTaken') : t('dose.saveProductHint')}
            disabled={line.isNameTaken}
            ticked={product.saveProduct && !line.isNameTaken}
            onChange={(saveProduct) => setValue({ ...product, saveProduct })}
          />
        </>
      )}
    </Panel>
  );
}
