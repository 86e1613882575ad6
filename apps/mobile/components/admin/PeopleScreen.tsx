import type { PeopleQuery, Person } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Chips';
import { Avatar, Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { deactivate, issueResetCode, reactivate, usePeople } from '@/lib/hooks/use-directory';
import {
  askToConfirm,
  showOptions,
  showSuccess,
  type SheetOption,
} from '@/lib/stores/overlay-store';
import { facts, placeOf } from '@/lib/utils/format';
import { copyCode, readableCode } from './codes';

const views = {
  Residents: { role: 'resident', state: 'active' },
  Staff: { role: 'staff', state: 'active' },
  Inactive: { state: 'inactive' },
} satisfies Record<string, PeopleQuery>;

type ViewName = keyof typeof views;

const viewOptions = (Object.keys(views) as ViewName[]).map((value) => ({ value, label: value }));

async function showResetCode({ id, name }: Person): Promise<void> {
  const { code } = await issueResetCode(id);
  askToConfirm({
    title: readableCode(code),
    message: `Give this code to ${name}. It is entered like an invite, works once and sets a new password.`,
    confirmLabel: 'Copy Code',
    cancelLabel: 'Done',
    needsServer: false,
    onConfirm: () => copyCode(code),
  });
}

const confirmDeactivation = ({ id, name }: Person): void =>
  askToConfirm({
    title: `Deactivate ${name}?`,
    message: 'They are signed out at once. Their requests stay, and you can reactivate them later.',
    confirmLabel: 'Deactivate',
    destructive: true,
    onConfirm: () => deactivate(id),
  });

const actionsFor = (person: Person): SheetOption[] =>
  person.active
    ? [
        {
          label: 'Issue reset code',
          description: 'For a forgotten password',
          icon: 'key',
          onPress: () => showResetCode(person),
        },
        {
          label: 'Deactivate',
          icon: 'sign-out',
          destructive: true,
          onPress: () => confirmDeactivation(person),
        },
      ]
    : [
        {
          label: 'Reactivate',
          icon: 'repeat',
          onPress: () =>
            reactivate(person.id).then(() => showSuccess(`${person.name} can sign in again`)),
        },
      ];

function PersonCard({ person }: { person: Person }): ReactNode {
  const { name, email, phone, movedOut } = person;
  return (
    <Card flush>
      <Row
        leading={<Avatar name={name} />}
        label={name}
        description={facts(placeOf(person), email, phone)}
        trailing={movedOut ? <Pill label="Moved out" tone="muted" /> : undefined}
        onPress={
          movedOut ? undefined : () => showOptions({ title: name, options: actionsFor(person) })
        }
      />
    </Card>
  );
}

export function PeopleScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [view, setView] = useState<ViewName>('Residents');
  const q = useDebounced(search.trim());
  return (
    <ListScreen
      title="People"
      subtitle="Reset a password or deactivate an account"
      query={usePeople({ ...views[view], q })}
      renderItem={(person) => <PersonCard person={person} />}
      empty={
        q
          ? {
              icon: 'search',
              title: 'Nobody found',
              message: 'Try a name, unit or e-mail address.',
            }
          : {
              icon: 'people',
              title: 'Nobody here',
              message:
                view === 'Inactive'
                  ? 'Deactivated accounts are listed here.'
                  : 'People appear once they have used their invite.',
            }
      }
    >
      <SearchBox label="Search people" value={search} onChange={setSearch} />
      <Segments label="Show" options={viewOptions} value={view} onChange={setView} />
    </ListScreen>
  );
}
