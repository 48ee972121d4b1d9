import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextLink from '../buttons/TextLink';

/** A long list inside a scrolling page, drawn by `children(item)` a `step` of items at a time. */
export default function FirstFew({ items, step, children: draw }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(step);
  const hidden = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(draw)}
      {hidden > 0 && (
        <TextLink label={t('forms.showMore', { hidden })} onPress={() => setShown(shown + step)} />
      )}
    </>
  );
}
