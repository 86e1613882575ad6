import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openReview, useMisfitSummary } from '@/components/queue/ReviewNotice';
import { Caption, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/lib/hooks/use-account';
import type { IconName } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/tokens';

interface Link {
  path: string;
  label: string;
  description: string;
  icon: IconName;
}

const serviceLinks: Link[] = [
  {
    path: 'catalogue',
    label: 'Catalogue',
    description: 'Categories, services and their hours',
    icon: 'bell',
  },
  { path: 'teams', label: 'Teams', description: 'People shared between services', icon: 'people' },
  {
    path: 'closures',
    label: 'Closures',
    description: 'Days when no service runs',
    icon: 'calendar',
  },
];

const adminLinks: Link[] = [
  {
    path: 'apartments',
    label: 'Apartments',
    description: 'Units, settlement dates and move-outs',
    icon: 'home',
  },
  {
    path: 'invites',
    label: 'Invites',
    description: 'Codes for new residents and staff',
    icon: 'key',
  },
  {
    path: 'people',
    label: 'People',
    description: 'Password resets and deactivation',
    icon: 'person',
  },
  {
    path: 'building',
    label: 'Building rules',
    description: 'Lift hours and the cancellation cutoff',
    icon: 'building',
  },
];

const rowsFor = (links: Link[], tone: Tone): ReactNode =>
  links.map(({ path, ...row }) => (
    <Row key={path} {...row} tone={tone} onPress={() => router.push(`/staff/${path}`)} />
  ));

export function SettingsScreen(): ReactNode {
  const { user, building } = useAccount();
  const misfits = useMisfitSummary();
  return (
    <Screen title="Settings" subtitle={building.name}>
      <Caption>Services</Caption>
      <RowGroup>
        {rowsFor(serviceLinks, 'brand')}
        <Row
          icon={misfits ? 'alert' : 'list'}
          tone={misfits ? 'attention' : 'brand'}
          label="Bookings to review"
          description={misfits ?? 'Those that a change of hours leaves out'}
          onPress={openReview}
        />
      </RowGroup>
      {user.isAdmin && (
        <>
          <Caption>Admin</Caption>
          <RowGroup>{rowsFor(adminLinks, 'info')}</RowGroup>
        </>
      )}
    </Screen>
  );
}
