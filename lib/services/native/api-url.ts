import Constants from "expo-constants";

/** API_URL from the build's environment, or else the machine whose Metro server loaded the app. */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl;
  if (!hostUri) throw new Error("API_URL was not set when the app was built");

  const [hostname] = hostUri.split(":");
  return `http://${hostname}:${extra?.apiPort}`;
}
