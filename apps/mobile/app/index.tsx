import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { AccountContext } from '@/lib/hooks/use-account';

export default function Start(): ReactNode {
  return <Redirect href={`/${use(AccountContext)?.user.role ?? 'sign-in'}`} />;
}
