import { useTranslation } from 'react-i18next';
import LinkRow from '../../../components/content/LinkRow';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import NoticeBox from '../../../components/status/NoticeBox';

/** What a letter becomes when its file is not in the encoding that it claims. */
const UNREADABLE_LETTER = '\uFFFD';

export default function FileSummary({ file, fields, onChooseAnother, onPickColumns }) {
  const { t } = useTranslation();
  const twins = fields.filter((field) => field.twinName).length;
  return (
    <Panel
      icon="document-outline"
      title={t('imports.found', { count: file.fields.length })}
      link={{ label: t('imports.another'), onPress: onChooseAnother }}
    >
      <Words variant="caption">{file.name}</Words>
      {twins > 0 && <Words>{t('imports.twins', { count: twins })}</Words>}
      {file.skipped > 0 && <Words>{t('imports.skipped', { count: file.skipped })}</Words>}
      {file.madeHoles > 0 && <Words>{t('imports.madeHoles', { count: file.madeHoles })}</Words>}
      {fields.some(({ name, variety }) => `${name}${variety}`.includes(UNREADABLE_LETTER)) && (
        <NoticeBox tone="caution" message={t('imports.unreadableLetters')} />
      )}
      {file.columns.length > 0 && (
        <LinkRow
          icon="list-outline"
          title={t('imports.columns.title')}
          subtitle={t('imports.columns.about')}
          onPress={onPickColumns}
        />
      )}
    </Panel>
  );
}
