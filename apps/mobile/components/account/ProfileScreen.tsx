import type { Preferences } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Caption, Card, IconLine, RowGroup } from '@/components/ui/Card';
import { Segments, type Option } from '@/components/ui/Chips';
import { Avatar } from '@/components/ui/Pill';
import { Row, Toggle } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { signOut, updateProfile, useAccount } from '@/lib/hooks/use-account';
import { useOnline } from '@/lib/hooks/use-online';
import { askToConfirm } from '@/lib/stores/overlay-store';
import { useThemeStore, type ThemeChoice } from '@/lib/stores/theme-store';
import { facts, placeOf } from '@/lib/utils/format';
import { DetailsDialog, PasswordDialog } from './ProfileDialogs';

const alertKinds: Option<keyof Preferences>[] = [
  {
    value: 'requests',
    label: 'Requests',
    description: 'Status changes and messages',
    icon: 'list',
  },
  {
    value: 'community',
    label: 'Community',
    description: 'Events and waitlist places',
    icon: 'people',
  },
  {
    value: 'announcements',
    label: 'Announcements',
    description: 'News from the building',
    icon: 'megaphone',
  },
];

const themes: Option<ThemeChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const confirmSignOut = (): void =>
  askToConfirm({
    title: 'Sign out?',
    message: 'Unsent drafts on this device will be deleted.',
    confirmLabel: 'Sign Out',
    destructive: true,
    needsServer: false,
    onConfirm: signOut,
  });

export function ProfileScreen(): ReactNode {
  const { user, building } = useAccount();
  const { theme } = useThemeStore();
  const online = useOnline();
  const [dialog, setDialog] = useState<'details' | 'password'>();
  const close = (): void => setDialog(undefined);

  return (
    <Screen title="Profile" subtitle={user.email}>
      <Card className="flex-row items-center gap-3">
        <Avatar large name={user.name} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{user.name}</Text>
          <IconLine icon="building">{facts(placeOf(user), building.name)}</IconLine>
          <IconLine icon="phone">{user.phone ?? 'No phone number'}</IconLine>
        </View>
        <IconButton icon="edit" label="Edit details" onPress={() => setDialog('details')} />
      </Card>

      <Caption>Alerts</Caption>
      <RowGroup>
        {alertKinds.map(({ value, ...row }) => (
          <Row
            key={value}
            {...row}
            tone="brand"
            trailing={
              <Toggle
                label={row.label}
                value={user.prefs[value]}
                disabled={!online}
                onChange={(on) => updateProfile({ prefs: { [value]: on } })}
              />
            }
          />
        ))}
      </RowGroup>
      {user.role === 'resident' && (
        <Text variant="meta" tone="muted">
          Everything still arrives in your Inbox.
        </Text>
      )}

      <Caption>Theme</Caption>
      <Segments
        label="Theme"
        options={themes}
        value={theme}
        onChange={(next) => useThemeStore.setState({ theme: next })}
      />

      <Caption>Account</Caption>
      <RowGroup>
        <Row icon="key" label="Change password" onPress={() => setDialog('password')} />
        <Row destructive icon="sign-out" label="Sign out" onPress={confirmSignOut} />
      </RowGroup>

      {dialog === 'details' && <DetailsDialog onClose={close} />}
      {dialog === 'password' && <PasswordDialog onClose={close} />}
    </Screen>
  );
}
