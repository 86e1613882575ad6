import type { Notification } from '@foyer/domain';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPushGateway } from '../device/push-gateway';
import { socket } from '../realtime/socket';
import { showToast } from '../stores/overlay-store';
import { updateProfile, useAccount } from './use-account';
import { openNotification, pathOf } from './use-inbox';
import { useOnline } from './use-online';

const gateway = createPushGateway(socket);

/** Registers for push, saves the token on the account, and shows what arrives. */
export function usePush(): void {
  const saved = useAccount().user.pushToken;
  const online = useOnline();
  const pathname = usePathname();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => void gateway.register().then(setToken), []);

  useEffect(() => {
    // A failure here is tried again when the connection returns.
    if (online && token && token !== saved) {
      updateProfile({ pushToken: token }).catch(() => undefined);
    }
  }, [online, token, saved]);

  const alert = useEffectEvent((notification: Notification) => {
    if (pathOf(notification) === pathname) return;
    const { title, body } = notification;
    showToast({
      title,
      body,
      tone: 'brand',
      icon: 'bell',
      onPress: () => openNotification(notification),
    });
  });
  useEffect(() => (token ? gateway.onReceive((pushed) => alert(pushed)) : undefined), [token]);
  useEffect(() => gateway.onOpen?.(openNotification), []);
}
