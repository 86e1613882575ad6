import * as Linking from 'expo-linking';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { writeDraft } from '@/lib/stores/draft-store';
import { openApp, signIn } from '@/testing/open-app';
import { denied, files, picker, pictured } from '@/testing/phone';
import { refusal, routes } from '@/testing/server';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const draftFiles = () => [...files].filter(([uri]) => uri.startsWith('file:///documents/'));
const sentBookings = () =>
  routes['post /bookings'].mock.calls.map(([{ data }]) => JSON.parse(data));

async function addPhoto(source) {
  await openApp('/service/clean', 'Standard clean');
  await press('Add photo 1');
  await press(source);
}

async function submit() {
  await press('09:00', 'radio');
  await press('Request Booking');
  await screen.findByText('Reference K7M2QX');
}

beforeEach(signIn);

test('a camera photo is shrunk, uploaded from disk, attached and then deleted', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce(pictured(3000, 4000));
  await addPhoto('Take a photo');
  await waitFor(() => expect(routes['post /photos']).toHaveBeenCalled());

  const [[uri, saved]] = draftFiles();
  expect(saved).toEqual({ width: 1200, height: 1600, format: 'jpeg', compress: 0.7 });
  const [[upload]] = routes['post /photos'].mock.calls;
  expect(upload.data.getParts()).toMatchObject([{ fieldName: 'file', uri, type: 'image/jpeg' }]);

  await submit();
  expect(sentBookings()).toMatchObject([{ photos: ['photo'] }]);
  expect(draftFiles()).toEqual([]);
});

test('a picture that may be transparent stays PNG, for the server to lay on white', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(pictured(800, 600, 'image/png'));
  await addPhoto('Choose from library');
  await screen.findByRole('button', { name: 'Open photo 1' });
  expect(draftFiles()[0][1]).toMatchObject({ width: 800, height: 600, format: 'png' });
});

test.each([
  ['Take a photo', 'requestCameraPermissionsAsync', /your camera/],
  ['Choose from library', 'requestMediaLibraryPermissionsAsync', /your photo library/],
])(
  '"%s" without permission links to settings, and the form still books',
  async (source, ask, hint) => {
    picker[ask].mockResolvedValueOnce(denied);
    await addPhoto(source);
    await screen.findByText(hint);
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await submit();
    expect(sentBookings()).toMatchObject([{ photos: [] }]);
  },
);

test('a photo that the server has swept is uploaded again at Submit', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce(pictured(100, 100));
  routes['post /photos'].mockReturnValueOnce({ id: 'swept' });
  routes['post /bookings'].mockImplementationOnce(refusal(400, 'photo_missing', 'Gone'));
  await addPhoto('Take a photo');
  await screen.findByRole('button', { name: 'Open photo 1' });

  await submit();
  expect(sentBookings()).toMatchObject([{ photos: ['swept'] }, { photos: ['photo'] }]);
});

test('a photo taken while Android ended the app joins the restored draft', async () => {
  writeDraft('booking:ana:clean', { note: 'Mind the cat', access: 'home' });
  writeDraft('photo-picker', 'booking:ana:clean:photos');
  picker.getPendingResultAsync.mockResolvedValueOnce(pictured(4000, 3000));

  await openApp('/service/clean', 'Standard clean');
  expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mind the cat')).toBeOnTheScreen();
});
