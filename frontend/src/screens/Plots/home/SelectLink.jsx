import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import TextLink from '../../../components/buttons/TextLink';

/** Starts a selection. From then on it ticks or unticks all the `rows` that the search shows. */
export default function SelectLink({ selection, rows }) {
  const { t } = useTranslation();
  if (!selection.ids)
    return <TextLink label={t('plots.many.select')} onPress={selection.startEmpty} />;

  const ids = rows.map(({ plot }) => plot.id);
  if (ids.length > 0 && ids.every((id) => selection.ids.has(id))) {
    return <TextLink label={t('plots.many.none')} onPress={() => selection.remove(ids)} />;
  }

  function tickAll() {
    // The keyboard would hide the buttons that act on the selection.
    Keyboard.dismiss();
    selection.add(ids);
  }
  return (
    <TextLink
      label={t('plots.many.all', { plots: ids.length })}
      disabled={ids.length === 0}
      onPress={tickAll}
    />
  );
}
