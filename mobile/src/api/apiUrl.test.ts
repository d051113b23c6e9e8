import { parseApiUrl } from './apiUrl';

describe('parseApiUrl', () => {
  it('accepts an HTTPS URL', () => {
    expect(parseApiUrl('https://api.example.com')).toBe('https://api.example.com');
  });

  it.each([undefined, '', 'http://api.example.com', 'api.example.com'])('rejects %p', (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  });
});
