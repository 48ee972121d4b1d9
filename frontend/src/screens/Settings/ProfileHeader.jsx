import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TextLink from '../../components/buttons/TextLink';
import InitialsDisc from '../../components/content/InitialsDisc';
import Words from '../../components/content/Words';
import FormPanel from '../../components/forms/FormPanel';
import StatusPill from '../../components/status/StatusPill';
import { space } from '../../constants/metrics';
import { useProfile } from '../../hooks/account/useProfile';
import { useSession } from '../../hooks/account/useSession';
import AboutYouFields from '../Auth/AboutYouFields';
import { aboutYouSchema } from '../Auth/authForms';

export default function ProfileHeader() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { profile, updateProfile } = useProfile();
  const [editing, setEditing] = useState(false);
  const { displayName, orgType } = profile;

  return (
    <View style={styles.header}>
      <InitialsDisc name={displayName} size={72} />
      <View style={styles.names}>
        <Words variant="title" role="heading" centred>
          {displayName}
        </Words>
        <Words variant="caption" centred>
          {user.email}
        </Words>
      </View>
      <View style={styles.row}>
        <StatusPill
          tone="good"
          icon="leaf-outline"
          label={t(`terms.orgType.${orgType}`)}
          style={styles.pill}
        />
        <TextLink label={t('settings.editProfile')} onPress={() => setEditing(true)} />
      </View>
      {editing && (
        <FormPanel
          title={t('settings.editProfile')}
          schema={aboutYouSchema}
          initialValues={{ displayName, orgType }}
          submit={{ label: t('common.save') }}
          onSubmit={updateProfile}
          onClose={() => setEditing(false)}
        >
          <AboutYouFields />
        </FormPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: space.sm },
  names: { alignSelf: 'stretch', marginTop: space.sm, gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  pill: { alignSelf: 'center' },
});
