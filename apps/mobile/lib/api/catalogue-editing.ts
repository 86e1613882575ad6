import type {
  Category,
  CategoryInput,
  Closure,
  ClosureInput,
  Page,
  Service,
  ServiceInput,
  ServicePatch,
  SlotDays,
  SlotPreviewInput,
  Team,
  TeamInput,
} from '@foyer/domain';
import { http, once } from './client';

export const editingApi = {
  addStarter: () => http.post('/catalogue/starter'),
  addCategory: (input: CategoryInput) => http.post<Category>('/categories', input),
  editCategory: (id: string, input: CategoryInput) =>
    http.patch<Category>(`/categories/${id}`, input),
  removeCategory: (id: string) => http.delete(`/categories/${id}`),
  orderCategories: (ids: string[]) => http.post('/categories/order', { ids }),
  service: (id: string) => http.get<Service>(`/services/${id}`),
  services: () => http.get<Page<Service>>('/services'),
  addService: (input: ServiceInput, key: string) =>
    http.post<Service>('/services', input, once(key)),
  editService: (id: string, patch: ServicePatch) => http.patch<Service>(`/services/${id}`, patch),
  previewSlots: (input: SlotPreviewInput) => http.post<SlotDays>('/slot-preview', input),
  teams: () => http.get<Page<Team>>('/teams'),
  addTeam: (input: TeamInput) => http.post<Team>('/teams', input),
  editTeam: (id: string, input: TeamInput) => http.patch<Team>(`/teams/${id}`, input),
  closures: () => http.get<Page<Closure>>('/closures'),
  addClosure: (input: ClosureInput) => http.post<Closure>('/closures', input),
  removeClosure: (id: string) => http.delete(`/closures/${id}`),
};
