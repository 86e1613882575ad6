import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { AppStack } from '@/components/navigation/AppStack';
import { useAccount } from '@/lib/hooks/use-account';

export default function AdminLayout(): ReactNode {
  return useAccount().user.isAdmin ? <AppStack /> : <Redirect href="/" />;
}
