import type { Message, Page, RequestSummary } from '@foyer/domain';
import { focusManager, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { queryClient, refresh } from '../api/query-client';
import { requestsApi } from '../api/requests';
import { followRecord } from '../realtime/socket';
import { readDraft, useDraft, writeDraft } from '../stores/draft-store';
import { newKey } from '../utils/new-key';
import { messageOf } from '../utils/refusal';
import { command } from './command';
import { keys } from './query-keys';
import { useOnline } from './use-online';
import { usePaged, type Paged } from './use-paged';

interface Unsent {
  key: string;
  body: string;
}

export interface OutgoingMessage extends Unsent {
  sending: boolean;
  failure: string | undefined;
}

export interface Thread {
  /** Newest first. */
  messages: Paged<Message>;
  /** Written here and not yet known to be stored. None is ever sent again by itself. */
  outgoing: OutgoingMessage[];
  send: (body: string) => Promise<void>;
  retry: (message: Unsent) => Promise<void>;
  discard: (key: string) => void;
}

/** Adds a message to its cached thread, once, whether the socket or the reply brings it first. */
export function receiveMessage(message: Message): void {
  const queryKey = keys.thread(message.recordId);
  queryClient.setQueryData<InfiniteData<Page<Message>>>(queryKey, (thread) => {
    const [newest, ...older] = thread?.pages ?? [];
    const known = thread?.pages.some(({ items }) => items.some(({ id }) => id === message.id));
    if (!thread || !newest || known) return undefined;
    return { ...thread, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
  });
  // An answer that is already on its way may be from before this message.
  if (queryClient.isFetching({ queryKey })) void refresh(queryKey);
  else void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

const markRead = command(requestsApi.markRead, keys.requestLists, keys.inbox);

/** Marks a request's messages and notifications read, for as long as someone can see it. */
export function useReadReceipt({ id, unreadCount, version }: RequestSummary): void {
  const onTop = useIsFocused();
  const appInView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const watching = useOnline() && onTop && appInView;
  useEffect(() => {
    if (watching) markRead(id).catch(() => undefined);
  }, [id, unreadCount, version, watching]);
}

const none: Unsent[] = [];

export function useThread(requestId: string): Thread {
  const messages = usePaged(keys.thread(requestId), (cursor) =>
    requestsApi.messages(requestId, cursor),
  );
  useEffect(() => followRecord(requestId), [requestId]);

  const name = `thread:${requestId}:unsent`;
  const unsent = useDraft<Unsent[]>(name) ?? none;
  const [attempts, setAttempts] = useState<Record<string, { failure?: string }>>({});

  const current = (): Unsent[] => readDraft<Unsent[]>(name) ?? none;
  const discard = (key: string): void =>
    writeDraft(
      name,
      current().filter((message) => message.key !== key),
    );

  async function deliver({ key, body }: Unsent): Promise<void> {
    setAttempts((all) => ({ ...all, [key]: {} }));
    try {
      receiveMessage(await requestsApi.sendMessage(requestId, body, key));
      discard(key);
    } catch (error) {
      setAttempts((all) => ({ ...all, [key]: { failure: messageOf(error) } }));
    }
  }

  // A message whose answer was lost may have been stored all the same.
  const isStored = ({ key }: Unsent): boolean =>
    messages.data?.some(({ clientKey }) => clientKey === key) ?? false;
  const arrived = unsent.find(isStored);
  useEffect(() => {
    if (arrived) discard(arrived.key);
  });

  return {
    messages,
    outgoing: unsent
      .filter((message) => !isStored(message))
      .map((message) => {
        const tried = attempts[message.key];
        return {
          ...message,
          sending: tried !== undefined && !tried.failure,
          failure: tried?.failure,
        };
      }),
    send(body) {
      const message = { key: newKey(), body };
      writeDraft(name, [...current(), message]);
      return deliver(message);
    },
    retry: deliver,
    discard,
  };
}
