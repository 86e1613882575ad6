import type {
  CategoryInput,
  Closure,
  Service,
  ServiceInput,
  SlotDays,
  SlotPreviewInput,
  Team,
  TeamInput,
} from '@foyer/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { editingApi } from '../api/catalogue-editing';
import { shortLived } from '../api/query-client';
import { command } from './command';
import { keys } from './query-keys';
import { usePaged, type Paged } from './use-paged';

/** Never from the cache: saving a stale copy would undo a colleague's changes. */
export const useServiceToEdit = (id: string): UseQueryResult<Service> =>
  useQuery({
    queryKey: ['service-to-edit', id],
    queryFn: () => editingApi.service(id),
    ...shortLived,
    gcTime: 0,
  });

export const useServices = (): Paged<Service> =>
  usePaged([...keys.catalogue, 'services'], editingApi.services);

export const useTeams = (): Paged<Team> => usePaged([...keys.catalogue, 'teams'], editingApi.teams);

export const useClosures = (): Paged<Closure> =>
  usePaged([...keys.catalogue, 'closures'], editingApi.closures);

/** The times that unsaved hours would offer. Without input, nothing is asked. */
export const useSlotPreview = (input: SlotPreviewInput | undefined): UseQueryResult<SlotDays> =>
  useQuery({
    queryKey: ['slot-preview', input],
    queryFn: () => editingApi.previewSlots(input!),
    enabled: input !== undefined,
    placeholderData: keepPreviousData,
    ...shortLived,
  });

/** New hours or capacity change the free times, and which bookings still fit. */
const afterRuleChange = [keys.catalogue, keys.slots, keys.requestLists];

export const addStarterCatalogue = command(editingApi.addStarter, keys.catalogue);

export const saveCategory = command(
  (id: string | undefined, input: CategoryInput) =>
    id ? editingApi.editCategory(id, input) : editingApi.addCategory(input),
  keys.catalogue,
);
export const removeCategory = command(editingApi.removeCategory, keys.catalogue);
export const orderCategories = command(editingApi.orderCategories, keys.catalogue);

export const saveService = command(
  (id: string | undefined, { active, ...input }: ServiceInput, key: string) =>
    id ? editingApi.editService(id, input) : editingApi.addService(input, key),
  ...afterRuleChange,
);
export const setServiceActive = command(
  (id: string, active: boolean) => editingApi.editService(id, { active }),
  ...afterRuleChange,
);

export const saveTeam = command(
  (id: string | undefined, input: TeamInput) =>
    id ? editingApi.editTeam(id, input) : editingApi.addTeam(input),
  ...afterRuleChange,
);

export const addClosure = command(editingApi.addClosure, ...afterRuleChange);
export const removeClosure = command(editingApi.removeClosure, ...afterRuleChange);
