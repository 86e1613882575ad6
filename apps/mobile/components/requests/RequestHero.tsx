import type { RequestDetail } from '@foyer/domain';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { Icon, IconChip } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useNow, useToday, useZoneNote } from '@/lib/hooks/use-clock';
import { facts, unitName } from '@/lib/utils/format';
import { nextStep } from './next-step';
import { StatusPill, useRequestLook, whenOf } from './RequestCard';

/** Stands above a request that was made a moment ago. */
export function Confirmation({ request }: { request: RequestDetail }): ReactNode {
  const { role } = useAccount().user;
  return (
    <Entrance effect="grow">
      <View role="status" className="flex-row items-center gap-3 rounded-lg bg-brand-tint p-3.5">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-brand-fill">
          <Icon name="check" size={20} tone="on-fill" weight="bold" />
        </View>
        <View className="flex-1">
          <Text variant="figure">
            {role === 'staff' ? 'Booking made' : 'Sent to the concierge'}
          </Text>
          <Text variant="small">{`Reference ${request.reference}`}</Text>
        </View>
        <Button compact look="outline" label="Done" onPress={() => router.dismissTo(`/${role}`)} />
      </View>
    </Entrance>
  );
}

export function RequestHero({
  request,
  children,
}: PropsWithChildren<{ request: RequestDetail }>): ReactNode {
  const { role } = useAccount().user;
  const today = useToday();
  const zoneNote = useZoneNote();
  const step = nextStep(request, role, useNow());
  const { icon, tone } = useRequestLook(request);
  const latest = request.timeline.at(-1);

  return (
    <Card flush className="gap-3.5 p-4">
      <View className="flex-row items-center gap-3">
        <IconChip icon={icon} tone={tone} size="large" />
        <View className="flex-1 gap-1.5">
          <Heading level={1} variant="heading">
            {request.title}
          </Heading>
          <View aria-live="polite" className="flex-row flex-wrap items-center gap-2">
            <StatusPill request={request} />
            <Text variant="meta" tone="muted" selectable className="shrink">
              {role === 'staff'
                ? facts(unitName(request.unitLabel), request.reference)
                : request.reference}
            </Text>
          </View>
        </View>
      </View>
      <Divider />
      <View className="gap-1">
        <Text variant="figure">
          {whenOf(request, today)}
          {zoneNote && <Text variant="meta" tone="muted">{` ${zoneNote}`}</Text>}
        </Text>
        {step && (
          <Text variant="small" tone="muted">
            {step}
          </Text>
        )}
      </View>
      {latest?.reason ? <Notice icon="chat" title={latest.byName} message={latest.reason} /> : null}
      {children}
    </Card>
  );
}
