import { formatLocalTime, type RequestDetail } from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Conversation } from '@/components/thread/Conversation';
import { ReplyBox, startReply } from '@/components/thread/ReplyBox';
import { useThreadScroll } from '@/components/thread/use-thread-scroll';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Button } from '@/components/ui/Button';
import { AwaitingScreen, Screen } from '@/components/ui/Screen';
import { shownData } from '@/components/ui/States';
import type { Loadable } from '@/lib/hooks/use-paged';
import { useRequest } from '@/lib/hooks/use-requests';
import { useReadReceipt, useThread } from '@/lib/hooks/use-thread';
import { counted } from '@/lib/utils/format';
import { RequestActions } from './RequestActions';
import { RequestFacts } from './RequestFacts';
import { Confirmation, RequestHero } from './RequestHero';
import { Timeline } from './Timeline';

interface Props {
  query: Loadable<RequestDetail>;
  request: RequestDetail;
  justSent: boolean;
}

function RequestView({ query, request, justSent }: Props): ReactNode {
  const thread = useThread(request.id);
  const { scroll, onThreadLayout, showLatest, loadEarlier, unseen } = useThreadScroll(
    thread,
    request.unreadCount,
  );
  const replyInput = useRef<TextInput>(null);
  useReadReceipt(request);

  function askToCancel(): void {
    startReply(
      request.id,
      `Could you please cancel this for me? It's on ${formatLocalTime(request.startLocal!)}.`,
    );
    showLatest();
    replyInput.current?.focus();
  }

  function send(body: string): void {
    void thread.send(body);
    showLatest();
  }

  return (
    <Screen
      query={query}
      scroll={scroll}
      actions={
        unseen > 0 && (
          <Button compact icon="down" label={counted(unseen, 'new message')} onPress={showLatest} />
        )
      }
      footer={<ReplyBox ref={replyInput} requestId={request.id} onSend={send} />}
    >
      {justSent && request.timeline.length === 1 && <Confirmation request={request} />}
      <RequestHero request={request}>
        <RequestActions request={request} onAskConcierge={askToCancel} />
      </RequestHero>
      <RequestFacts request={request} />
      <BelowTheFold>
        <Timeline events={request.timeline} />
        <Conversation thread={thread} onLayout={onThreadLayout} onLoadEarlier={loadEarlier} />
      </BelowTheFold>
    </Screen>
  );
}

export function RequestScreen(): ReactNode {
  const { id, sent } = useLocalSearchParams<{ id: string; sent?: string }>();
  const query = useRequest(id);
  const request = shownData(query);
  if (request)
    return <RequestView key={id} query={query} request={request} justSent={sent === '1'} />;
  return <AwaitingScreen query={query} />;
}
