import type { Service } from '@foyer/domain';
import { setServiceActive } from '@/lib/hooks/use-catalogue-editing';
import { askToConfirm, showSuccess } from '@/lib/stores/overlay-store';

type Named = Pick<Service, 'id' | 'name'>;

export const restore = ({ id, name }: Named): Promise<void> =>
  setServiceActive(id, true).then(() => showSuccess(`${name} can be booked again`));

export const confirmArchiving = ({ id, name }: Named, onArchived: () => void): void =>
  askToConfirm({
    title: `Archive ${name}?`,
    message:
      'Residents can no longer book it. Bookings already made stand, and you can restore it at any time.',
    confirmLabel: 'Archive',
    destructive: true,
    onConfirm: () => setServiceActive(id, false).then(onArchived),
  });
