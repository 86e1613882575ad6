import { limits, MessageInput } from '@foyer/domain';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/form/Input';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/lib/hooks/use-online';
import { discardDraft, readDraft, useDraft, writeDraft } from '@/lib/stores/draft-store';
import { facts } from '@/lib/utils/format';

const draftName = (requestId: string): string => `thread:${requestId}`;

/** Puts words in the reply box, after whatever is already typed there. */
export function startReply(requestId: string, words: string): void {
  const typed = readDraft<string>(draftName(requestId)) ?? '';
  if (!typed.includes(words)) writeDraft(draftName(requestId), `${typed} ${words}`.trim());
}

const lettersPerLine = 30;

interface Props {
  ref: Ref<TextInput>;
  requestId: string;
  onSend: (body: string) => void;
}

export function ReplyBox({ ref, requestId, onSend }: Props): ReactNode {
  const name = draftName(requestId);
  const typed = useDraft<string>(name) ?? '';
  const online = useOnline();
  const { data: message, error } = MessageInput.safeParse({ body: typed });
  const problem = typed.trim() !== '' && error?.issues[0]?.message;
  // A browser's text area doesn't grow by itself.
  const lines = typed
    .split('\n')
    .reduce((sum, line) => sum + Math.ceil((line.length || 1) / lettersPerLine), 0);

  function send(): void {
    if (!message || !online) return;
    onSend(message.body);
    discardDraft(name);
  }

  function sendOnControlEnter({ nativeEvent }: TextInputKeyPressEvent): void {
    const { key, ctrlKey, metaKey } = nativeEvent as Partial<KeyboardEvent>;
    if (key === 'Enter' && (ctrlKey || metaKey)) send();
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Input
            ref={ref}
            multiline
            numberOfLines={Math.min(5, lines)}
            aria-label="Message"
            placeholder="Write a message"
            value={typed}
            invalid={Boolean(problem)}
            onChangeText={(text) => writeDraft(name, text)}
            onKeyPress={sendOnControlEnter}
            style={{ maxHeight: 140 }}
          />
        </View>
        <IconButton
          look="primary"
          icon="send"
          label="Send"
          disabled={!message || !online}
          onPress={send}
        />
      </View>
      {typed !== '' && (
        <Text variant="meta" tone={problem ? 'bad' : 'muted'} className="pr-[52px] text-right">
          {facts(problem, `${typed.length}/${limits.textLength}`)}
        </Text>
      )}
    </View>
  );
}
