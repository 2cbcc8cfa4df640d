import { Platform } from "react-native";
import type { Coordinates } from "@/lib/api/generated";
import { formatCoordinates } from "@/lib/coordinates";
import type { LinkingService } from "@/lib/services/services";

/** Android lets the user choose the app for a geo: URL. iOS has one URL for each app. */
function listDirectionsUrls(destination: Coordinates): string[] {
  const point = formatCoordinates(destination);
  if (Platform.OS !== "ios") return [`geo:${point}?q=${point}`];
  return [
    `waze://?ll=${point}&navigate=yes`,
    `comgooglemaps://?daddr=${point}&directionsmode=driving`,
    `https://maps.apple.com/?daddr=${point}&dirflg=d`,
  ];
}

/** Resolves with false when the phone has no maps app. */
export async function openDirections(
  linking: LinkingService,
  destination: Coordinates,
): Promise<boolean> {
  for (const url of listDirectionsUrls(destination)) {
    if (await linking.openUrl(url)) return true;
  }
  return false;
}
