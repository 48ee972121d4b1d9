import { productSchema } from '@leafwall/core/records/schemas/product.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import TickRow from '../../components/inputs/TickRow';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import FailureNotice from '../../components/status/FailureNotice';
import { useRecordsOfEveryWorkspace } from '../../hooks/data/useRecordsOfEveryWorkspace';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { useAction } from '../../hooks/useAction';
import { fold } from '../../utils/textSearch';

/** Copies products to one of `workspaces`. One whose name is already there is left alone. */
export default function CopyProductsPanel({ products, workspaces, onClose }) {
  const { t } = useTranslation();
  const [targetId, setTargetId] = useState(workspaces[0].id);
  const [unticked, setUnticked] = useState([]);
  const [copiedIds, setCopiedIds] = useState([]);
  const { createMany } = useRecordWriter(targetId);
  const there = useRecordsOfEveryWorkspace('products').find(
    ({ workspace }) => workspace.id === targetId,
  );

  const twinOf = ({ name }) => there?.records.find((other) => fold(other.name) === fold(name));
  const chosen = products.filter((product) => !twinOf(product) && !unticked.includes(product.id));

  const copying = useAction(async () => {
    const copies = chosen.map((product) => productSchema.cast(product, { stripUnknown: true }));
    setCopiedIds([...copiedIds, ...(await createMany('products', copies))]);
  });

  function stateOf(product) {
    const twin = twinOf(product);
    if (!twin) return undefined;
    return copiedIds.includes(twin.id) ? t('products.copy.copied') : t('products.copy.there');
  }

  const button =
    chosen.length === 0 ? (
      <ActionButton label={t('common.done')} onPress={onClose} />
    ) : (
      <ActionButton
        icon="copy-outline"
        label={t('products.copy.submit', { count: chosen.length })}
        busy={copying.busy || there?.loading}
        disabled={!there || Boolean(there.failure)}
        onPress={copying.run}
      />
    );

  return (
    <SlideUpPanel title={t('products.copy.title')} onClose={onClose} footer={button}>
      <ChoiceGroup
        label={t('products.copy.to')}
        options={workspaces.map(({ id }) => id)}
        labelOf={(option) => workspaces.find(({ id }) => id === option).name}
        value={targetId}
        onChange={setTargetId}
      />
      <FailureNotice failure={copying.failure ?? there?.failure} />
      {products.map((product) => (
        <TickRow
          key={product.id}
          title={product.name}
          subtitle={stateOf(product)}
          ticked={chosen.includes(product)}
          disabled={Boolean(twinOf(product))}
          onChange={(on) =>
            setUnticked(on ? unticked.filter((id) => id !== product.id) : [...unticked, product.id])
          }
        />
      ))}
    </SlideUpPanel>
  );
}
