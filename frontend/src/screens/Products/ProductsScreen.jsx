import { canEdit as roleCanEdit } from '@leafwall/core/records/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import AddButton from '../../components/buttons/AddButton';
import Words from '../../components/content/Words';
import SearchBox from '../../components/inputs/SearchBox';
import ListPage from '../../components/layout/ListPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureState from '../../components/status/FailureState';
import { useRole } from '../../hooks/account/useRole';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useRecords } from '../../hooks/data/useRecords';
import { sortedByName } from '../../utils/ordering';
import CopyProductsPanel from './CopyProductsPanel';
import ProductCard from './ProductCard';
import { SEARCH_FROM, searchProducts } from './searchProducts';

export default function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const { workspace, workspaces } = useWorkspace();
  const { records, loading, failure, retry } = useRecords('products');
  const [query, setQuery] = useState('');
  const [copying, setCopying] = useState(false);
  const products = sortedByName(records);
  const others = workspaces.filter(({ id, role }) => id !== workspace?.id && roleCanEdit(role));
  const edit = (productId) => navigation.navigate('ProductEditor', { productId });
  const add = { label: t('products.add'), onPress: () => edit() };

  if (loading) return <BusyState message={t('products.loading')} />;
  if (failure && products.length === 0) return <FailureState failure={failure} onRetry={retry} />;
  if (products.length === 0) {
    return (
      <BlankState
        icon="flask-outline"
        title={t('products.emptyTitle')}
        message={canEdit ? t('products.empty') : t('products.emptyForViewer')}
        action={canEdit && { ...add, icon: 'add' }}
      />
    );
  }

  return (
    <>
      <ListPage
        underAddButton={canEdit}
        data={searchProducts(products, query)}
        renderItem={({ item }) => (
          <ProductCard product={item} onEdit={canEdit && (() => edit(item.id))} />
        )}
        ListHeaderComponent={
          products.length >= SEARCH_FROM || query ? (
            <SearchBox label={t('products.search')} query={query} onChange={setQuery} />
          ) : null
        }
        ListEmptyComponent={<Words centred>{t('forms.noMatch')}</Words>}
        ListFooterComponent={
          others.length > 0 ? (
            <ActionButton
              kind="tinted"
              icon="copy-outline"
              label={t('products.copy.title')}
              onPress={() => setCopying(true)}
            />
          ) : null
        }
      />
      {canEdit && <AddButton {...add} />}
      {copying && (
        <CopyProductsPanel
          products={products}
          workspaces={others}
          onClose={() => setCopying(false)}
        />
      )}
    </>
  );
}
