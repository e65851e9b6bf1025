/** expo-sharing announces a share by opening `<scheme>://expo-sharing`. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('://expo-sharing') ? '/shared-in' : path;
}
