import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardActions from '../../components/buttons/CardActions';
import Panel from '../../components/layout/Panel';
import { useRole } from '../../hooks/account/useRole';

/** A card whose dates an editor changes in the panel that `renderEditor(onClose)` gives. */
export default function SeasonCard({ icon, title, hasDate, links = [], renderEditor, children }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const [editing, setEditing] = useState(false);
  const edit = {
    label: t(hasDate ? 'common.edit' : 'season.enterDate'),
    onPress: () => setEditing(true),
  };
  const actions = canEdit ? [...links, edit] : links;
  return (
    <>
      <Panel icon={icon} title={title}>
        {children}
        {actions.length > 0 && <CardActions subject={title} actions={actions} />}
      </Panel>
      {editing && renderEditor(() => setEditing(false))}
    </>
  );
}
