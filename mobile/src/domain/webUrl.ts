import { z } from 'zod';

const webUrlSchema = z.url({ protocol: /^https?$/ });

export function isWebUrl(url: string): boolean {
  return webUrlSchema.safeParse(url).success;
}

/** Returns the host name without `www.`, or an empty string when `url` is not a web URL. */
export function getSiteName(url: string): string {
  return isWebUrl(url) ? new URL(url).hostname.replace(/^www\./, '') : '';
}
