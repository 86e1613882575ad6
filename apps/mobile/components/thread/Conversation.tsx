import type { Message } from '@foyer/domain';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useToday } from '@/lib/hooks/use-clock';
import type { OutgoingMessage, Thread } from '@/lib/hooks/use-thread';
import { cx } from '@/lib/utils/cx';
import { facts, relativeDay } from '@/lib/utils/format';

interface BubbleProps extends PropsWithChildren {
  body: string;
  ours: boolean;
  footnote: string;
  failed?: boolean;
}

function Bubble({ body, ours, footnote, failed, children }: BubbleProps): ReactNode {
  const ground = failed
    ? 'border-bad bg-card'
    : ours
      ? 'border-brand-tint bg-brand-tint'
      : 'border-hairline bg-card';
  return (
    <View
      className={cx('max-w-[85%] gap-1', ours ? 'items-end self-end' : 'items-start self-start')}
    >
      <View
        className={cx(
          'max-w-full rounded-xl border px-3.5 py-2.5',
          ours ? 'rounded-br-[4px]' : 'rounded-bl-[4px]',
          ground,
        )}
      >
        <Text selectable>{body}</Text>
      </View>
      <Text variant="meta" tone={failed ? 'bad' : 'muted'} className="px-1">
        {footnote}
      </Text>
      {children}
    </View>
  );
}

function Stored({ message, latest }: { message: Message; latest: boolean }): ReactNode {
  const { user } = useAccount();
  const { body, senderId, senderName, senderRole, atLocal } = message;
  const mine = senderId === user.id;
  const ours = senderRole === user.role;
  const footnote = facts(
    mine ? 'You' : senderName,
    !ours && senderRole === 'staff' && 'Concierge',
    atLocal.time,
    mine && latest && 'Sent',
  );
  return <Bubble body={body} ours={ours} footnote={footnote} />;
}

function Outgoing({ message, thread }: { message: OutgoingMessage; thread: Thread }): ReactNode {
  const { body, sending, failure, key } = message;
  return (
    <Bubble
      ours
      body={body}
      failed={!sending}
      footnote={sending ? 'Sending…' : facts('Not sent', failure)}
    >
      {!sending && (
        <View className="flex-row gap-2">
          <Button compact look="danger" label="Delete" onPress={() => thread.discard(key)} />
          <Button
            compact
            needsServer
            look="outline"
            icon="repeat"
            label="Retry"
            onPress={() => thread.retry(message)}
          />
        </View>
      )}
    </Bubble>
  );
}

const Aside = ({ children }: { children: string }): ReactNode => (
  <Text variant="meta" tone="muted" className="py-1 text-center">
    {children}
  </Text>
);

interface Props extends Pick<ViewProps, 'onLayout'> {
  thread: Thread;
  onLoadEarlier: () => void;
}

export function Conversation({ thread, onLayout, onLoadEarlier }: Props): ReactNode {
  const { messages, outgoing } = thread;
  const today = useToday();
  const otherSide = useAccount().user.role === 'staff' ? 'household' : 'concierge';

  const bubbles = (oldestFirst: Message[]): ReactNode =>
    oldestFirst.map((message, index) => (
      <Fragment key={message.id}>
        {message.atLocal.date !== oldestFirst[index - 1]?.atLocal.date && (
          <Aside>{relativeDay(message.atLocal.date, today)}</Aside>
        )}
        <Stored message={message} latest={index === oldestFirst.length - 1} />
      </Fragment>
    ));

  return (
    <View role="log" aria-label="Messages" onLayout={onLayout} className="gap-2.5">
      <Caption>Messages</Caption>
      {messages.hasMore && (
        <Button needsServer look="link" label="Earlier messages" onPress={onLoadEarlier} />
      )}
      <Loaded query={messages} rows={1}>
        {(newestFirst) =>
          newestFirst.length + outgoing.length > 0 ? (
            bubbles([...newestFirst].reverse())
          ) : (
            <Aside>{`No messages yet. Write to the ${otherSide} below.`}</Aside>
          )
        }
      </Loaded>
      {outgoing.map((message) => (
        <Outgoing key={message.key} message={message} thread={thread} />
      ))}
    </View>
  );
}
