import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './server-address';

/** Reports when the device joins or leaves a network. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo probes a host on the internet. The app probes its own server instead.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/api/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
