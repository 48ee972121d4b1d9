import { targetText } from '@leafwall/core/spraying/targets.js';
import { labelDoseText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import { useFormat } from '../../hooks/useFormat';
import { labelCropsText } from './labelCrops';

export default function ProductCard({ product, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, activeSubstance, authorisationNumber: number, resistanceGroups, uses } = product;
  const facts = [activeSubstance, ...resistanceGroups, number && t('products.number', { number })];
  const edit = {
    label: t('common.edit'),
    'aria-label': `${t('common.edit')}: ${name}`,
    onPress: onEdit,
  };

  const nameOf = (use) =>
    [labelCropsText(t, use), use.targets.map((target) => targetText(t, target)).join(', ')]
      .filter(Boolean)
      .join(' · ');

  return (
    <Panel icon="flask-outline" title={name} link={onEdit && edit}>
      {facts.some(Boolean) && <Words variant="caption">{facts.filter(Boolean).join(' · ')}</Words>}
      {uses.map((use, index) => (
        <FactRow key={index} name={nameOf(use)} value={labelDoseText(format, use)} />
      ))}
    </Panel>
  );
}
