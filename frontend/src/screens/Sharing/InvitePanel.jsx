import { INVITABLE_ROLES } from '@leafwall/core/records/roles.js';
import { choiceOf, email } from '@leafwall/core/records/schemas/fields.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import ChoiceField from '../../components/forms/ChoiceField';
import EmailField from '../../components/forms/EmailField';
import Form from '../../components/forms/Form';
import LeaveGuard from '../../components/forms/LeaveGuard';
import SubmitButton from '../../components/forms/SubmitButton';
import Panel from '../../components/layout/Panel';
import NoticeBox from '../../components/status/NoticeBox';
import { useCallable } from '../../hooks/data/useCallable';
import ExposedPlots from './ExposedPlots';

const invitationSchema = object({ email: email(), role: choiceOf(INVITABLE_ROLES) });

/** Its notices follow the live list of `members`, so neither outlasts a revoked access. */
function InviteButton({ members }) {
  const { t } = useTranslation();
  const { values, status, isSubmitting } = useFormikContext();
  const memberAt = (address) =>
    members.find((member) => member.email === address && member.role !== 'owner');
  const invited = memberAt(status?.invited);
  const typed = !isSubmitting && memberAt(email().cast(values.email));
  return (
    <>
      {invited && !typed && (
        <NoticeBox tone="good" message={t('sharing.invited', { email: invited.email })} />
      )}
      {typed && (
        <NoticeBox message={t('sharing.refusal.alreadyMember', { name: typed.displayName })} />
      )}
      <SubmitButton
        icon="person-add-outline"
        label={t('sharing.invite')}
        disabled={Boolean(typed)}
      />
    </>
  );
}

export default function InvitePanel({ members }) {
  const { t } = useTranslation();
  const call = useCallable();

  async function invite(invitation, { resetForm }) {
    await call('inviteMember', invitation);
    resetForm({ status: { invited: invitation.email } });
  }

  return (
    <Form schema={invitationSchema} initialValues={{ email: '', role: 'viewer' }} onSubmit={invite}>
      {({ values }) => (
        <Panel icon="person-add-outline" title={t('sharing.inviteTitle')}>
          <LeaveGuard />
          <EmailField hint={t('sharing.emailHint')} autoComplete="off" />
          <ChoiceField
            name="role"
            label={t('sharing.role')}
            hint={t(`sharing.roleHint.${values.role}`)}
            options={INVITABLE_ROLES}
            labelOf={(role) => t(`terms.role.${role}`)}
          />
          <ExposedPlots />
          <InviteButton members={members} />
        </Panel>
      )}
    </Form>
  );
}
