/** Returns `apiUrl` without a trailing slash. Throws unless it is an https URL. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but it is "${apiUrl ?? ''}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
