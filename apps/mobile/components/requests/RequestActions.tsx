import { allowedMoves, isPastCutoff, type RequestDetail, type Transition } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { openService } from '@/components/catalogue/ServiceCard';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { actionMeta, kindMeta } from '@/lib/constants/request-meta';
import { haptics } from '@/lib/device/haptics';
import { useAccount } from '@/lib/hooks/use-account';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useNow, useToday } from '@/lib/hooks/use-clock';
import { changeStatus } from '@/lib/hooks/use-requests';
import { askToConfirm } from '@/lib/stores/overlay-store';
import { facts } from '@/lib/utils/format';
import { ReasonDialog } from './ReasonDialog';
import { whenOf } from './RequestCard';

interface Props {
  request: RequestDetail;
  onAskConcierge: () => void;
}

export function RequestActions({ request, onAskConcierge }: Props): ReactNode {
  const { id, serviceId, open } = request;
  const { role } = useAccount().user;
  const now = useNow();
  const today = useToday();
  const stillOffered = useCatalogue().data?.services.some((service) => service.id === serviceId);
  const [explaining, setExplaining] = useState<Transition>();
  const { noun } = kindMeta[request.recordType];

  function begin(move: Transition): unknown {
    if (move.movesTime) return router.push(`/request/${id}/move?move=${move.action}`);
    if (move.needsReason) return setExplaining(move);
    const apply = (): Promise<void> => changeStatus(request, move.to).then(haptics.succeed);
    if (move.action !== 'cancel') return apply();
    return askToConfirm({
      title: `Cancel this ${noun.toLowerCase()}?`,
      message: `${facts(request.title, whenOf(request, today))}. The time will be free for others.`,
      confirmLabel: `Cancel ${noun}`,
      cancelLabel: 'Keep It',
      destructive: true,
      onConfirm: apply,
    });
  }

  const buttons: ButtonProps[] = allowedMoves(request, role, now)
    .filter((move) => !move.movesTime || stillOffered !== false)
    .map((move) => ({ ...actionMeta[move.action], needsServer: true, onPress: () => begin(move) }));
  if (role === 'resident' && open && isPastCutoff(request, now)) {
    buttons.push({
      label: 'Ask concierge',
      look: 'outline',
      icon: 'chat',
      onPress: onAskConcierge,
    });
  }
  if (role === 'resident' && serviceId && stillOffered && !open) {
    buttons.push({
      label: 'Book Again',
      look: 'primary',
      icon: 'repeat',
      onPress: () => openService(serviceId),
    });
  }
  const mainFirst = buttons.sort(
    (a, b) => Number(b.look === 'primary') - Number(a.look === 'primary'),
  );

  return (
    <>
      {mainFirst.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {mainFirst.map((button) => (
            <Button
              key={button.label}
              compact
              {...button}
              className={button.look === 'primary' ? 'w-full' : 'min-w-[45%] grow'}
            />
          ))}
        </View>
      )}
      {explaining && (
        <ReasonDialog
          request={request}
          move={explaining}
          onClose={() => setExplaining(undefined)}
        />
      )}
    </>
  );
}
