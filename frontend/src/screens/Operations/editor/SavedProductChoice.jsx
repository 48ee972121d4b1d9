import { oneOfEachCrop, toMixProduct, usesOn } from '@leafwall/core/spraying/labelUses.js';
import { targetsSummary } from '@leafwall/core/spraying/targets.js';
import { labelDoseText } from '@leafwall/core/units/product.js';
import { intersection } from 'd3-array';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/content/Icon';
import LinkRow from '../../../components/content/LinkRow';
import Disclosure from '../../../components/layout/Disclosure';
import FirstFew from '../../../components/layout/FirstFew';
import { withOtherWater } from '../../../components/products/mixProductForm';
import { useRecords } from '../../../hooks/data/useRecords';
import { useFormat } from '../../../hooks/useFormat';
import { sortedByName } from '../../../utils/ordering';

const USES_AT_A_TIME = 20;

/** Each use that a saved product has on all of `plots`. */
export default function SavedProductChoice({ plots, onChoose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { records: products } = useRecords('products');
  const { waterLHa } = useFormikContext().values;
  const kinds = oneOfEachCrop(plots);
  const uses = sortedByName(products).flatMap((product) => {
    const useIndexes = [...intersection(...kinds.map((plot) => usesOn(product, plot)))];
    return useIndexes.map((useIndex) => ({ product, useIndexes, useIndex }));
  });
  if (uses.length === 0) return null;

  function renderUse({ product, useIndexes, useIndex }) {
    const use = product.uses[useIndex];
    function choose() {
      const option = { useIndex, target: use.targets[0] ?? null };
      const entry = toMixProduct(product, useIndexes, option);
      onChoose(withOtherWater(entry, { from: null, to: waterLHa }));
    }
    return (
      <LinkRow
        key={`${product.id} ${useIndex}`}
        title={product.name}
        subtitle={[targetsSummary(t, use.targets), labelDoseText(format, use)]
          .filter(Boolean)
          .join(' · ')}
        trailing={<Icon name="add" />}
        onPress={choose}
      />
    );
  }

  return (
    <Disclosure label={t('operations.addSavedProduct')}>
      <FirstFew items={uses} step={USES_AT_A_TIME}>
        {renderUse}
      </FirstFew>
    </Disclosure>
  );
}
