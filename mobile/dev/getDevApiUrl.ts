import { NativeModules, Platform } from 'react-native';

const DEFAULT_API_PORT = '4000';

interface SourceCodeModule {
  getConstants: () => { scriptURL: string };
}

function getBundleUrl(): string {
  if (Platform.OS === 'web') {
    return location.href;
  }
  return (NativeModules.SourceCode as SourceCodeModule).getConstants().scriptURL;
}

/** The dev server runs on the bundler's host, which a phone reaches by its LAN address. */
export function getDevApiUrl(): string {
  const { hostname } = new URL(getBundleUrl());
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${port}`;
}
