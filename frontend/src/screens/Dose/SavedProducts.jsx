import { oneOfEachCrop, usesOn } from '@leafwall/core/spraying/labelUses.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import SearchBox from '../../components/inputs/SearchBox';
import Panel from '../../components/layout/Panel';
import { useFormField } from '../../hooks/useFormField';
import { SEARCH_FROM, searchProducts } from '../Products/searchProducts';
import SavedProduct from './SavedProduct';

/** The saved products whose labels name a crop of the plan. Those for `target` come first. */
export default function SavedProducts({ products, plan, target, isFull }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { value: ids, setValue } = useFormField('productIds');
  const kinds = oneOfEachCrop(plan.sites.map(({ plot }) => plot));
  const found = searchProducts(products, query);

  const offers = products.map((product) => {
    const indexes = new Set(kinds.flatMap((plot) => usesOn(product, plot)));
    const uses = [...indexes].map((index) => product.uses[index]);
    const isForTarget = uses.some(({ targets }) => targets.includes(target));
    return { product, uses, isForTarget, ticked: ids.includes(product.id) };
  });
  const fitting = offers.filter(({ uses, ticked }) => ticked || uses.length > 0);
  const shown = fitting
    .filter(({ product, ticked }) => ticked || found.includes(product))
    .sort((a, b) => b.isForTarget - a.isForTarget);
  const forOtherCrops = offers.length - fitting.length;

  return (
    <Panel icon="flask-outline" title={t('dose.products')}>
      {fitting.length >= SEARCH_FROM && (
        <SearchBox label={t('products.search')} query={query} onChange={setQuery} />
      )}
      {shown.map(({ product, uses, ticked }) => (
        <SavedProduct
          key={product.id}
          product={product}
          uses={uses}
          plan={plan}
          ticked={ticked}
          disabled={isFull && !ticked}
          onChange={(on) =>
            setValue(on ? [...ids, product.id] : ids.filter((id) => id !== product.id))
          }
        />
      ))}
      {forOtherCrops > 0 && (
        <Words variant="caption">{t('dose.forOtherCrops', { count: forOtherCrops })}</Words>
      )}
    </Panel>
  );
}
