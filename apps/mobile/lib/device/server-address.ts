import Constants from 'expo-constants';

// In development the server runs on the machine that served the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The server's origin. The setting may be written with or without `/api`. */
export const serverAddress =
  process.env.EXPO_PUBLIC_API_URL?.replace(/(\/api)?\/?$/, '') ||
  `http://${developmentHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
