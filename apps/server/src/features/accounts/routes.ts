import {
  Account,
  CodeInput,
  CodePreview,
  LoginInput,
  PasswordChange,
  ProfilePatch,
  RedeemInput,
  Session,
  SetupInput,
  SetupState,
} from '@foyer/domain';
import { anyone, noContent, type Routes } from '../../platform/http';
import { previewCode, redeemCode } from './codes';
import { changePassword, changeProfile } from './profile';
import { signIn, signOut } from './sessions';
import { getSetupState, setUp } from './setup';
import { getAccount } from './users';

export const accountRoutes: Routes = (api, context) => {
  api.get(
    '/setup',
    {
      config: anyone,
      schema: { summary: 'Ask whether set-up is needed', response: { 200: SetupState } },
    },
    () => getSetupState(context),
  );

  api.post(
    '/setup',
    {
      config: anyone,
      schema: {
        summary: 'Create the first building and its admin',
        body: SetupInput,
        response: { 201: Session },
      },
    },
    ({ body }) => setUp(context, body),
  );

  api.post(
    '/auth/login',
    {
      config: anyone,
      schema: { summary: 'Sign in', body: LoginInput, response: { 200: Session } },
    },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/check-code',
    {
      config: anyone,
      schema: {
        summary: 'See whom a code is for',
        body: CodeInput,
        response: { 200: CodePreview },
      },
    },
    ({ body, ip }) => previewCode(context, body.code, ip),
  );

  api.post(
    '/auth/redeem-invite',
    {
      config: anyone,
      schema: {
        summary: 'Redeem an invite or a reset code',
        body: RedeemInput,
        response: { 200: Session },
      },
    },
    ({ body, ip }) => redeemCode(context, body, ip),
  );

  api.post('/auth/logout', { schema: { summary: 'Sign out', response: noContent } }, ({ actor }) =>
    signOut(context, actor),
  );

  api.get(
    '/me',
    { schema: { summary: 'Read your account', response: { 200: Account } } },
    ({ actor }) => getAccount(context, actor.id),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change your profile', body: ProfilePatch, response: { 200: Account } } },
    ({ actor, body }) => changeProfile(context, actor, body),
  );

  api.post(
    '/me/password',
    { schema: { summary: 'Change your password', body: PasswordChange, response: noContent } },
    ({ actor, body }) => changePassword(context, actor, body),
  );
};
