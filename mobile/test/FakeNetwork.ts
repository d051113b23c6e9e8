import { act } from '@testing-library/react-native';

export class FakeNetwork {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  readonly subscribe = (listener) => {
    listener(this.isOnline);
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async setOnline(isOnline) {
    this.isOnline = isOnline;
    await act(async () => this.listeners.forEach((listener) => listener(isOnline)));
  }
}
