import type { QueryKey } from '@tanstack/react-query';
import { refresh } from '../api/query-client';

/**
 * A write that refreshes the queries it outdates, also when it is refused, since a refusal often
 * means that the screen was stale. Writes are plain calls and not TanStack mutations, so nothing
 * can pause, persist or replay them.
 */
export const command =
  <Args extends unknown[], Result>(
    write: (...args: Args) => Promise<Result>,
    ...outdated: QueryKey[]
  ) =>
  (...args: Args): Promise<Result> =>
    write(...args).finally(() => void refresh(...outdated));
