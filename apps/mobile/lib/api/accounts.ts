import type {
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
import { http } from './client';

export const accountsApi = {
  setupState: () => http.get<SetupState>('/setup'),
  setUp: (input: SetupInput) => http.post<Session>('/setup', input),
  signIn: (input: LoginInput) => http.post<Session>('/auth/login', input),
  checkCode: (input: CodeInput) => http.post<CodePreview>('/auth/check-code', input),
  redeem: (input: RedeemInput) => http.post<Session>('/auth/redeem-invite', input),
  signOut: () => http.post('/auth/logout'),
  me: () => http.get<Account>('/me'),
  updateProfile: (patch: ProfilePatch) => http.patch<Account>('/me', patch),
  changePassword: (input: PasswordChange) => http.post('/me/password', input),
};
