import { allowedMoves, type RequestSummary } from '@foyer/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { actionMeta } from '@/lib/constants/request-meta';
import { useNow } from '@/lib/hooks/use-clock';
import { changeStatus } from '@/lib/hooks/use-requests';
import { showSuccess } from '@/lib/stores/overlay-store';
import { formatAge } from '@/lib/utils/format';

export const QueueCard = memo(function QueueCard({
  request,
}: {
  request: RequestSummary;
}): ReactNode {
  const { title, residentName, excerpt, status, overdue, createdAt } = request;
  const now = useNow();
  const moves = allowedMoves(request, 'staff', now);
  const move = moves.find(
    ({ action }) => action === 'confirm' || (overdue && action === 'complete'),
  );
  if (!move)
    return <RequestCard request={request} needsAttention={overdue || status === 'submitted'} />;

  const { label } = actionMeta[move.action];
  const subject = `${title} for ${residentName}`;
  return (
    <RequestCard request={request} needsAttention>
      <View className="flex-1 justify-center">
        {excerpt !== '' && (
          <Text variant="small" numberOfLines={2}>
            “{excerpt}”
          </Text>
        )}
        <Text variant="meta" tone="muted">
          Asked {formatAge(now - Date.parse(createdAt))}
        </Text>
      </View>
      <Button
        compact
        needsServer
        icon="check"
        label={label}
        spokenLabel={`${label}: ${subject}`}
        className="self-end"
        onPress={() =>
          changeStatus(request, move.to).then(() => showSuccess(`${subject} is ${move.to}`))
        }
      />
    </RequestCard>
  );
});
