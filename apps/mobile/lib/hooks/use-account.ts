import type { Account, LoginInput, ProfilePatch, RedeemInput, SetupInput } from '@foyer/domain';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { accountsApi } from '../api/accounts';
import { shortLived } from '../api/query-client';
import { adoptSession, forgetSession } from '../api/session';
import { setAccount } from '../stores/session-store';
import { keys } from './query-keys';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in person and their building. Only for screens behind sign-in. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside the signed-in screens');
  return account;
}

/** Keeps the stored account, and with it the clock and the building's rules, up to date. */
export function useAccountSync(): void {
  useQuery({
    queryKey: keys.account,
    queryFn: () => accountsApi.me().then((account) => (setAccount(account), null)),
    refetchInterval: 5 * 60_000,
    ...shortLived,
  });
}

export const useSetupState = () =>
  useQuery({ queryKey: ['setup'], queryFn: accountsApi.setupState, ...shortLived });

export const setUp = (input: SetupInput) => accountsApi.setUp(input).then(adoptSession);
export const signIn = (input: LoginInput) => accountsApi.signIn(input).then(adoptSession);
export const redeem = (input: RedeemInput) => accountsApi.redeem(input).then(adoptSession);
export const updateProfile = (patch: ProfilePatch) =>
  accountsApi.updateProfile(patch).then(setAccount);
export const { checkCode, changePassword } = accountsApi;

export async function signOut(): Promise<void> {
  // The device is wiped even when the server can't be told.
  const told = accountsApi.signOut().catch(() => undefined);
  await Promise.all([forgetSession(), told]);
}
