import { PLOT_FORMS } from '@leafwall/core/records/enums.js';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useRole } from '../../hooks/account/useRole';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { useAction } from '../../hooks/useAction';

/** Asks whether a plot is a hedge or separate trees, and saves the answer with one tap. */
export default function FormQuestion({ plot }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const { run, failure } = useAction((form) => writer.update('plots', plot.id, { form }));
  return (
    <>
      <NoticeBox tone="caution" message={t('canopy.refusal.formNotChosen')} />
      {canEdit && (
        <ChoiceGroup
          label={t('canopy.form.label')}
          options={PLOT_FORMS}
          labelOf={(form) => t(`canopy.form.name.${form}`)}
          value={plot.form}
          onChange={run}
        />
      )}
      <FailureNotice failure={failure} />
    </>
  );
}
