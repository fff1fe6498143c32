import Constants from 'expo-constants';

/** The dev server runs on the computer that serves the bundle, so a phone needs no address of its own. */
export function getApiUrl(port: string): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${port}`;
}
