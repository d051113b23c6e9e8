import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  // An unknown state counts as online, so that the request itself decides.
  function reportState({ isConnected }: NetworkState): void {
    listener(isConnected !== false);
  }

  function readState(): void {
    getNetworkStateAsync().then(reportState, () => listener(true));
  }

  readState();
  const subscriptions = [
    addNetworkStateListener(reportState),
    // A suspended app receives no network events.
    AppState.addEventListener('change', readState),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
