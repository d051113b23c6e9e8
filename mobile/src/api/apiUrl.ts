/** Returns the server's address. It must be HTTPS, because screenshots are uploaded to it. */
export function parseApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !/^https:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL (${String(value)}) must be an https:// URL`);
  }
  return value;
}
