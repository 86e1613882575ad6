import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { openApp, signIn } from '@/testing/open-app';
import { denied, notifications } from '@/testing/phone';
import { routes, socket } from '@/testing/server';

const confirmed = {
  id: 'note',
  category: 'requests',
  title: 'Booking confirmed',
  body: 'Tomorrow, 09:00',
  recordType: 'booking',
  recordId: 'booking',
  push: true,
};

const arrive = (notification) =>
  act(async () => void socket.emit('notification:new', notification));

async function openRegistered() {
  await openApp('/', 'Hello, Ana');
  await waitFor(() => expect(routes['patch /me']).toHaveBeenCalled());
}

beforeEach(async () => {
  AppState.currentState = 'active';
  await signIn();
});

test('with permission, the token is saved and a push is an in-app alert', async () => {
  await openRegistered();
  expect(JSON.parse(routes['patch /me'].mock.calls[0][0].data)).toEqual({ pushToken: 'local' });
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );

  await arrive({ ...confirmed, title: 'Turned off', push: false });
  expect(screen.queryByText('Turned off')).toBeNull();
  await arrive(confirmed);
  expect(screen.getByText('Booking confirmed')).toBeOnTheScreen();
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('in the background a push is a system alert, and opening it shows the record', async () => {
  await openRegistered();
  AppState.currentState = 'background';
  await arrive(confirmed);
  const [[request]] = notifications.scheduleNotificationAsync.mock.calls;
  expect(request.content).toMatchObject({ title: 'Booking confirmed', body: 'Tomorrow, 09:00' });

  const [[onResponse]] = notifications.addNotificationResponseReceivedListener.mock.calls;
  await act(async () => onResponse({ notification: { request } }));
  expect(screen).toHavePathname('/request/booking');
});

test('without permission there is no token and no alert, and the Inbox still refreshes', async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce(denied);
  await openApp('/', 'Hello, Ana');
  routes['get /notifications'].mockReturnValueOnce({ items: [], nextCursor: null, unreadCount: 1 });

  await arrive(confirmed);
  expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  expect(screen.queryByText('Booking confirmed')).toBeNull();
  expect(routes['patch /me']).not.toHaveBeenCalled();
});
