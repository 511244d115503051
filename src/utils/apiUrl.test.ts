import { requireHttpsUrl } from './apiUrl';

it.each(['http://hr.example.com', 'hr.example.com', undefined])(
  'refuses the API URL %s',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
  },
);

it('removes a trailing slash', () => {
  expect(requireHttpsUrl('https://hr.example.com/')).toBe('https://hr.example.com');
});
