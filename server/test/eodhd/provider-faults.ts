import { FAKE_API_TOKEN } from './fake-eodhd-server.js';

/** The documented failures and the transport failures, each with its `ProviderError` kind. */
export const PROVIDER_FAULTS = [
  { name: '401', kind: 'unauthorized', response: { status: 401, body: 'Unauthenticated' } },
  { name: '402', kind: 'quotaExceeded', response: { status: 402, body: 'Daily limit exceeded' } },
  { name: '403', kind: 'forbidden', response: { status: 403, body: 'Forbidden' } },
  { name: '404', kind: 'notFound', response: { status: 404, body: 'Exchange Not Found' } },
  {
    name: '422 that repeats the token',
    kind: 'invalidRequest',
    response: { status: 422, body: { errors: [`api_token=${FAKE_API_TOKEN}`] } },
  },
  { name: '423', kind: 'forbidden', response: { status: 423, body: 'Locked' } },
  { name: '429', kind: 'rateLimited', response: { status: 429, body: 'Too Many Requests' } },
  { name: '500', kind: 'unavailable', response: { status: 500, body: '' } },
  { name: '502', kind: 'unavailable', response: { status: 502, body: '<h1>Bad Gateway</h1>' } },
  { name: 'dropped connection', kind: 'unavailable', response: 'disconnect' },
  { name: 'truncated JSON body', kind: 'invalidResponse', response: { body: '[{"code":"AB' } },
  { name: 'text body with the token', kind: 'invalidResponse', response: { body: FAKE_API_TOKEN } },
  { name: 'zero-length body', kind: 'invalidResponse', response: { body: '' } },
  { name: 'JSON error object', kind: 'invalidResponse', response: { body: { error: 'Busy' } } },
] as const;
