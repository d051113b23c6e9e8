import { networkInterfaces } from 'node:os';

/** Returns the local URL, then the URLs that a phone on the same network can use. */
export function listServerUrls(port: number): string[] {
  const networkHosts = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return ['localhost', ...networkHosts].map((host) => `http://${host}:${port}`);
}
