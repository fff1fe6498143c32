/** Browser tests store `apiUrl`, so that one export works against a server on any port. */
export function getApiUrl(port: string): string {
  return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${port}`;
}
