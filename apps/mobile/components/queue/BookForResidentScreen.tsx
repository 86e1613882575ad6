import type { Person } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { searchServices } from '@/components/catalogue/search';
import { ServiceCard } from '@/components/catalogue/ServiceCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Avatar } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { categoryIconOf } from '@/lib/constants/category-meta';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { usePeople } from '@/lib/hooks/use-directory';
import { facts, placeOf } from '@/lib/utils/format';

const title = 'Book for a resident';

interface ResidentCardProps {
  resident: Person;
  onPress?: () => void;
  trailing?: ReactNode;
}

const ResidentCard = ({ resident, ...row }: ResidentCardProps): ReactNode => (
  <Card flush>
    <Row
      leading={<Avatar name={resident.name} />}
      label={resident.name}
      description={facts(placeOf(resident), resident.phone)}
      {...row}
    />
  </Card>
);

function ResidentStep({ onPick }: { onPick: (resident: Person) => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  return (
    <ListScreen
      title={title}
      subtitle="Who is it for?"
      query={usePeople({ role: 'resident', state: 'active', q })}
      renderItem={(resident) => (
        <ResidentCard resident={resident} onPress={() => onPick(resident)} />
      )}
      empty={
        q
          ? {
              icon: 'search',
              title: `Nobody for “${q}”`,
              message: 'Try their unit, or part of their name.',
            }
          : {
              icon: 'people',
              title: 'No residents yet',
              message: 'They appear here once they have used their invite.',
            }
      }
    >
      <SearchBox label="Search name or unit" value={typed} onChange={setTyped} />
    </ListScreen>
  );
}

function ServiceStep({
  resident,
  onChange,
}: {
  resident: Person;
  onChange: () => void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useCatalogue();
  const catalogue = query.data;
  const search = typed.trim();
  const services = catalogue && searchServices(catalogue, search).filter(({ active }) => active);

  const openForm = (id: string): void =>
    router.push({
      pathname: '/service/[id]',
      params: { id, userId: resident.id, userName: resident.name },
    });

  return (
    <ListScreen
      title={title}
      subtitle="Which service?"
      query={{ ...query, data: services }}
      renderItem={(service) => (
        <ServiceCard
          service={service}
          categoryIcon={catalogue && categoryIconOf(catalogue, service)}
          onPress={() => openForm(service.id)}
        />
      )}
      empty={
        search
          ? { icon: 'search', title: `Nothing for “${search}”`, message: 'Try a shorter word.' }
          : {
              icon: 'bell',
              title: 'No services yet',
              message: 'Add one to the catalogue, then book it here.',
              action: { label: 'Open Catalogue', onPress: () => router.push('/staff/catalogue') },
            }
      }
    >
      <ResidentCard
        resident={resident}
        trailing={
          <Button look="link" label="Change" spokenLabel="Change resident" onPress={onChange} />
        }
      />
      <SearchBox label="Search services" value={typed} onChange={setTyped} />
    </ListScreen>
  );
}

export function BookForResidentScreen(): ReactNode {
  const [resident, setResident] = useState<Person>();
  return resident ? (
    <ServiceStep resident={resident} onChange={() => setResident(undefined)} />
  ) : (
    <ResidentStep onPick={setResident} />
  );
}
