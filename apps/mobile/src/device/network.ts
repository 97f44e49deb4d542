import NetInfo from '@react-native-community/netinfo';

/** Calls back when the device joins, leaves or changes network. */
export function watchNetwork(healthUrl: string, onChange: () => void): () => void {
  // NetInfo probes Google unless told otherwise. We ask our own server, and on our own schedule.
  NetInfo.configure({ reachabilityUrl: healthUrl, useNativeReachability: false, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(onChange);
}
