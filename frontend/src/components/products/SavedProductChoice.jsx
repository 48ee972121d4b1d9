import { toMixProduct, usesOn } from '@leafwall/core/spraying/labelUses.js';
import { targetText } from '@leafwall/core/spraying/targets.js';
import { labelDoseText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { sortedByName } from '../../utils/ordering';
import LinkRow from '../content/LinkRow';
import Disclosure from '../layout/Disclosure';

/** The saved products' uses, on the open plot if there is one. `onChoose` gets an entry of a mix. */
export default function SavedProductChoice({ onChoose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const { records: products } = useRecords('products');

  const rows = sortedByName(products).flatMap((product) => {
    const onPlot = plot && usesOn(product, plot);
    return (onPlot ?? [...product.uses.keys()]).map((useIndex) => {
      const use = product.uses[useIndex];
      const targets = use.targets.map((target) => targetText(t, target));
      const option = { useIndex, target: use.targets[0] };
      return (
        <LinkRow
          key={`${product.id} ${useIndex}`}
          title={product.name}
          subtitle={[labelDoseText(format, use), ...targets].join(' · ')}
          onPress={() => onChoose(toMixProduct(product, onPlot ?? [useIndex], option))}
        />
      );
    });
  });

  return rows.length > 0 && <Disclosure label={t('products.chooseSaved')}>{rows}</Disclosure>;
}
