import type { Apartment } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { moveOut, useApartments } from '@/lib/hooks/use-directory';
import { askToConfirm, showOptions, type SheetOption } from '@/lib/stores/overlay-store';
import { counted, facts, formatDate, unitName } from '@/lib/utils/format';
import { ApartmentDialog } from './ApartmentDialog';

/** Who lives there or is invited to. Empty for a vacant apartment. */
const occupantsOf = ({ residents, openInvites }: Apartment): string =>
  facts(
    residents.map(({ name }) => name).join(', '),
    openInvites > 0 && counted(openInvites, 'open invite'),
  );

const moveOutOption = (apartment: Apartment): SheetOption => ({
  label: 'Move out',
  description: occupantsOf(apartment),
  icon: 'sign-out',
  destructive: true,
  onPress: () =>
    askToConfirm({
      title: `Move out of ${unitName(apartment.unitLabel)}?`,
      message:
        "The household's accounts and invites end, and its future bookings, lift slots and event places are freed. Staff keep the history. This can't be undone.",
      confirmLabel: 'Move Out',
      destructive: true,
      onConfirm: () => moveOut(apartment.id),
    }),
});

function ApartmentCard({
  apartment,
  onEdit,
}: {
  apartment: Apartment;
  onEdit: () => void;
}): ReactNode {
  const { unitLabel, settlementDate } = apartment;
  const occupants = occupantsOf(apartment);
  const settlement = settlementDate
    ? `Settlement ${formatDate(settlementDate)}`
    : 'No settlement date';
  const showActions = (): void =>
    showOptions({
      title: unitName(unitLabel),
      options: [
        {
          label: 'Invite a resident',
          icon: 'send',
          onPress: () => router.push({ pathname: '/staff/invites', params: { unit: unitLabel } }),
        },
        { label: 'Edit', description: 'Unit and settlement date', icon: 'edit', onPress: onEdit },
        ...(occupants ? [moveOutOption(apartment)] : []),
      ],
    });
  return (
    <Card flush>
      <Row
        icon="home"
        tone={occupants ? 'brand' : 'muted'}
        label={unitName(unitLabel)}
        description={`${occupants || 'Vacant'}\n${settlement}`}
        onPress={showActions}
      />
    </Card>
  );
}

export function ApartmentsScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const [editing, setEditing] = useState<{ apartment?: Apartment }>();
  const add = (): void => setEditing({});

  return (
    <>
      <ListScreen
        title="Apartments"
        subtitle="Households and settlement dates"
        actions={<IconButton look="primary" icon="plus" label="Add apartment" onPress={add} />}
        query={useApartments(q)}
        renderItem={(apartment) => (
          <ApartmentCard apartment={apartment} onEdit={() => setEditing({ apartment })} />
        )}
        empty={
          q
            ? { icon: 'search', title: 'No such unit', message: 'Check the number, or add it.' }
            : {
                icon: 'home',
                title: 'No apartments yet',
                message: 'Add one here, or invite a resident and their unit is added.',
                action: { label: 'Add the First', onPress: add },
              }
        }
      >
        <SearchBox label="Search units" value={search} onChange={setSearch} />
      </ListScreen>
      {editing && <ApartmentDialog {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
