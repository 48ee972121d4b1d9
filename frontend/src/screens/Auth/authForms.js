import { email, REQUIRED } from '@leafwall/core/records/schemas/fields.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { object, string } from 'yup';

export const LEAST_PASSWORD_LENGTH = 8;

const password = string().required(REQUIRED);

export const resetSchema = object({ email: email() });
export const signInSchema = resetSchema.shape({ password });
export const aboutYouSchema = profileSchema.pick(['displayName', 'orgType']);
export const signUpSchema = aboutYouSchema.shape({
  email: email(),
  password: password.min(LEAST_PASSWORD_LENGTH, {
    key: 'auth.passwordRule',
    length: LEAST_PASSWORD_LENGTH,
  }),
});

/** Leaves room in a workspace's name for the words around it. */
const NAME_IN_WORKSPACE = 50;

export const withWorkspaceName = (values, t) => ({
  ...values,
  workspaceName: t('auth.firstWorkspace', { name: values.displayName.slice(0, NAME_IN_WORKSPACE) }),
});
