// Stand-ins for the native modules, shaped after their published types.

export const files = new Map();
export const keychain = new Map();

const granted = { granted: true, canAskAgain: true };
export const denied = { granted: false, canAskAgain: false };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return [...files.keys()].some((uri) => uri.startsWith(this.uri));
  }
  create() {}
  delete() {
    [...files.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => files.delete(uri));
  }
  async move(destination) {
    files.set(destination.uri, files.get(this.uri));
    this.delete();
  }
}

export const fileSystem = {
  File,
  Directory: File,
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
};

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(source) {
      let { width, height } = files.get(source);
      const context = {
        resize(size) {
          ({ width, height } = size);
          return context;
        },
        renderAsync: async () => ({
          width,
          height,
          async saveAsync(options) {
            const uri = `${source}.shrunk`;
            files.set(uri, { width, height, ...options });
            return { uri };
          },
        }),
      };
      return context;
    },
  },
};

export function pictured(width, height, mimeType = 'image/jpeg') {
  const uri = `file:///cache/${files.size}`;
  files.set(uri, { width, height });
  return { canceled: false, assets: [{ uri, mimeType }] };
}

export const picker = {
  requestCameraPermissionsAsync: jest.fn(async () => granted),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => granted),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => granted),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
};

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

export function reset() {
  files.clear();
  keychain.clear();
}
