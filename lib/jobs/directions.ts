import { Platform } from "react-native";
import type { Coordinates, Job, RequestLocation } from "@/lib/api/generated";
import { formatCoordinates } from "@/lib/coordinates";
import type { LinkingService } from "@/lib/services/services";

export function isTowingToDropoff(job: Job): boolean {
  return job.status === "in_service" && job.dropoff !== null;
}

export function getDestination(job: Job): RequestLocation | null {
  return isTowingToDropoff(job) ? job.dropoff : job.pickup;
}

/** Android lets the user choose the app for a geo: URL. iOS has one scheme for each app. */
function listDirectionsUrls(destination: Coordinates): string[] {
  const point = formatCoordinates(destination);
  if (Platform.OS !== "ios") return [`geo:${point}?q=${point}`];
  return [
    `waze://?ll=${point}&navigate=yes`,
    `comgooglemaps://?daddr=${point}&directionsmode=driving`,
    `maps://?daddr=${point}&dirflg=d`,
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
