import { MAP_LAYERS } from '@leafwall/core/records/schemas/map.js';
import { mapSourceText } from '@leafwall/core/wording/mapText.js';
import { useTranslation } from 'react-i18next';
import TickRow from '../../components/inputs/TickRow';
import Panel from '../../components/layout/Panel';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';

export default function ContentsPanel({ offers }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: ticked, setValue } = useFormField('contents');

  const titleOf = (content) =>
    MAP_LAYERS.includes(content) ? t(`mapping.layer.${content}`) : t(`exports.content.${content}`);

  function subtitleOf({ content, count, map, obstacle }) {
    if (obstacle) return t(`exports.obstacle.${obstacle}`);
    if (map) return mapSourceText(map, t, format);
    return content === 'risk' ? t('exports.comingDays') : t('exports.records', { count });
  }

  function tick(content, wanted) {
    const others = ticked.filter((other) => other !== content);
    setValue(wanted ? [...others, content] : others);
  }

  return (
    <Panel icon="list-outline" title={t('exports.contents')}>
      {offers.map((offer) => (
        <TickRow
          key={offer.content}
          title={titleOf(offer.content)}
          subtitle={subtitleOf(offer)}
          ticked={offer.included}
          disabled={Boolean(offer.obstacle)}
          onChange={(wanted) => tick(offer.content, wanted)}
        />
      ))}
    </Panel>
  );
}
