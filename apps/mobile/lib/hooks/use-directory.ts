import type { Apartment, Invite, PeopleQuery, Person } from '@foyer/domain';
import { directoryApi } from '../api/directory';
import { command } from './command';
import { keys } from './query-keys';
import { usePaged, type Paged } from './use-paged';
import { afterRequestChange } from './use-requests';

export const useApartments = (q: string): Paged<Apartment> =>
  usePaged([...keys.directory, 'apartments', q], (cursor) => directoryApi.apartments(q, cursor), {
    isSearch: q !== '',
  });

export const useInvites = (): Paged<Invite> =>
  usePaged([...keys.directory, 'invites'], directoryApi.invites);

export const usePeople = (query: PeopleQuery): Paged<Person> =>
  usePaged(
    [...keys.directory, 'people', query],
    (cursor) => directoryApi.people({ ...query, cursor }),
    { isSearch: Boolean(query.q) },
  );

const afterMoveOut = [keys.directory, keys.community, ...afterRequestChange];

export const addApartment = command(directoryApi.addApartment, keys.directory);
export const editApartment = command(directoryApi.editApartment, keys.directory);
export const moveOut = command(directoryApi.moveOut, ...afterMoveOut);
export const sendInvite = command(directoryApi.invite, ...afterMoveOut);
export const reissueInvite = command(directoryApi.reissueInvite, keys.directory);
export const revokeInvite = command(directoryApi.revokeInvite, keys.directory);
export const deactivate = command(directoryApi.deactivate, keys.directory, keys.community);
export const reactivate = command(directoryApi.reactivate, keys.directory, keys.community);
export const editBuilding = command(directoryApi.editBuilding, keys.account, keys.slots);
export const { issueResetCode } = directoryApi;
