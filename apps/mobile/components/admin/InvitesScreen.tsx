import { formatDay, limits, type Invite } from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Caption, Card, Divider } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { reissueInvite, revokeInvite, useInvites } from '@/lib/hooks/use-directory';
import { askToConfirm, showOptions, showSuccess } from '@/lib/stores/overlay-store';
import { facts, placeOf } from '@/lib/utils/format';
import { copyCode, readableCode } from './codes';
import { InviteForm } from './InviteForm';

const showActions = ({ id, email }: Invite): void =>
  showOptions({
    title: email,
    options: [
      {
        label: 'Reissue',
        description: 'A new code replaces this one',
        icon: 'repeat',
        onPress: () => reissueInvite(id).then(() => showSuccess('New code issued')),
      },
      {
        label: 'Revoke',
        icon: 'trash',
        destructive: true,
        onPress: () =>
          askToConfirm({
            title: 'Revoke this invite?',
            message: `The code for ${email} will stop working.`,
            confirmLabel: 'Revoke',
            destructive: true,
            onConfirm: () => revokeInvite(id),
          }),
      },
    ],
  });

function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { email, code, expired, expiresLocal } = invite;
  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{email}</Text>
          <Text variant="meta" tone="muted">
            {facts(placeOf(invite), !expired && `Valid until ${formatDay(expiresLocal.date)}`)}
          </Text>
        </View>
        {expired && <Pill label="Expired" tone="bad" />}
      </View>
      <Divider />
      <View className="flex-row items-center gap-2">
        <Text selectable variant="heading" tone={expired ? 'muted' : 'ink'} className="flex-1">
          {readableCode(code)}
        </Text>
        {!expired && (
          <IconButton icon="copy" label={`Copy code for ${email}`} onPress={() => copyCode(code)} />
        )}
        <IconButton
          icon="more"
          label={`Manage invite for ${email}`}
          onPress={() => showActions(invite)}
        />
      </View>
    </Card>
  );
}

export function InvitesScreen(): ReactNode {
  const { unit } = useLocalSearchParams<{ unit?: string }>();
  return (
    <ListScreen
      title="Invites"
      subtitle={`A code works once, within ${limits.inviteDays} days`}
      query={useInvites()}
      renderItem={(invite) => <InviteCard invite={invite} />}
      empty={{
        icon: 'key',
        title: 'No open invites',
        message: 'Codes stay here until they are used.',
      }}
    >
      <InviteForm unitLabel={unit} />
      <Caption>Not used yet</Caption>
    </ListScreen>
  );
}
