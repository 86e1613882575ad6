import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnnouncementCarousel } from '@/components/announcements/AnnouncementCarousel';
import { BookAgain } from '@/components/catalogue/BookAgain';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button } from '@/components/ui/Button';
import { Caption, Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { kindMeta } from '@/lib/constants/request-meta';
import { useAccount } from '@/lib/hooks/use-account';
import { useRequests } from '@/lib/hooks/use-requests';
import { facts, firstName, unitName } from '@/lib/utils/format';

const quickActions = [
  { label: 'Book service', path: '/resident/services', ...kindMeta.booking },
  { label: 'Reserve lift', path: '/resident/lift', ...kindMeta.lift },
  { label: 'Report issue', path: '/resident/report', ...kindMeta.issue },
];

const shownAtOnce = 3;

export function HomeScreen(): ReactNode {
  const { user, building } = useAccount();
  const upcoming = useRequests('upcoming');

  return (
    <Screen
      title={`Hello, ${firstName(user.name)}`}
      subtitle={facts(user.unitLabel && unitName(user.unitLabel), building.name)}
      query={upcoming}
    >
      <AnnouncementCarousel />

      <View className="flex-row gap-2.5">
        {quickActions.map(({ label, path, icon, tone }) => (
          <Card
            key={label}
            flush
            onPress={() => router.navigate(path)}
            className="flex-1 items-center gap-2 px-2 py-3.5"
          >
            <IconChip icon={icon} tone={tone} />
            <Text variant="label" className="text-center">
              {label}
            </Text>
          </Card>
        ))}
      </View>

      <Caption>Coming up</Caption>
      <Loaded query={upcoming} rows={2}>
        {(requests) => (
          <>
            {requests.slice(0, shownAtOnce).map((request) => (
              <RequestCard key={request.id} request={request} />
            ))}
            {requests.length > shownAtOnce && (
              <Button
                look="link"
                label="View all"
                onPress={() => router.navigate('/resident/requests')}
              />
            )}
            {requests.length === 0 && (
              <Empty
                icon="calendar"
                title="Nothing booked yet"
                message="Your bookings and lift slots will appear here."
              />
            )}
          </>
        )}
      </Loaded>

      <BookAgain most={4} />
    </Screen>
  );
}
