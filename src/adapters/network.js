import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo's reachability check would call a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
