import { statusLabels, type RequestSummary } from '@foyer/domain';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider, IconLine } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { Pill, UnreadDot } from '@/components/ui/Pill';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { categoryLook } from '@/lib/constants/category-meta';
import { kindMeta, statusTones } from '@/lib/constants/request-meta';
import { useAccount } from '@/lib/hooks/use-account';
import { useCategoryIcon } from '@/lib/hooks/use-catalogue';
import { useToday } from '@/lib/hooks/use-clock';
import type { IconName } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/tokens';
import { counted, facts, formatSpan, relativeTime, unitName } from '@/lib/utils/format';

export const statusLook = ({ status, offered }: RequestSummary): { label: string; tone: Tone } =>
  offered
    ? { label: 'Time offered', tone: 'info' }
    : { label: statusLabels[status], tone: statusTones[status] };

export const StatusPill = ({ request }: { request: RequestSummary }): ReactNode => (
  <Pill {...statusLook(request)} />
);

/** A booking looks like its category, and any other request like its kind. */
export function useRequestLook({ recordType, serviceId }: RequestSummary): {
  icon: IconName;
  tone: Tone;
} {
  const categoryIcon = useCategoryIcon(serviceId);
  return categoryIcon ? categoryLook(categoryIcon) : kindMeta[recordType];
}

/** When a request takes place or, for an issue, when it was reported. */
export const whenOf = (
  { startLocal, endLocal, createdLocal }: RequestSummary,
  today: string,
): string =>
  startLocal && endLocal
    ? formatSpan(startLocal, endLocal, today)
    : `Reported · ${relativeTime(createdLocal, today)}`;

interface Props extends PropsWithChildren {
  request: RequestSummary;
  needsAttention?: boolean;
}

/** A request in any list, for either side. Its children are buttons under the card's text. */
export function RequestCard({ request, needsAttention, children }: Props): ReactNode {
  const forStaff = useAccount().user.role === 'staff';
  const today = useToday();
  const { id, title, reference, unreadCount, overdue, priority, open } = request;
  const { icon, tone } = useRequestLook(request);
  const awaitsResident = request.offered || request.status === 'awaiting_resident';

  return (
    <Card flush needsAttention={needsAttention ?? (!forStaff && awaitsResident)}>
      <Tap onPress={() => router.push(`/request/${id}`)} className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <IconChip icon={icon} tone={open ? tone : 'muted'} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="meta" tone="muted" numberOfLines={1}>
              {forStaff
                ? facts(unitName(request.unitLabel), request.residentName)
                : facts(reference, request.excerpt)}
            </Text>
          </View>
          <StatusPill request={request} />
        </View>
        <Divider />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <View className="shrink grow">
            <IconLine icon="calendar">{whenOf(request, today)}</IconLine>
          </View>
          {open && priority === 'urgent' && <Pill label="Urgent" tone="bad" />}
          {forStaff && overdue && <Pill label="Overdue" tone="bad" />}
          {unreadCount > 0 && (
            <View className="flex-row items-center gap-1.5">
              <UnreadDot />
              <Text variant="tag" tone="brand">
                {forStaff ? 'Resident replied' : counted(unreadCount, 'new message')}
              </Text>
            </View>
          )}
        </View>
      </Tap>
      {children && <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">{children}</View>}
    </Card>
  );
}
