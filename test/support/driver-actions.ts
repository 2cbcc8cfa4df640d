import { press } from "./actions";
import { tapMap } from "./map-actions";
import { openApp, server } from "./real-server";
import {
  acceptIncomingRequests,
  createDriver,
  createProfessional,
  moveNorthByRoad,
  requestTow,
  SAO_PAULO,
} from "./server-users";

/** Fills in a 20 km tow and stops before Send. */
export async function fillTowRequest() {
  await press("Towing");
  await press("Confirm pick-up");
  await press("Choose on the map");
  await tapMap(moveNorthByRoad(SAO_PAULO, 20));
  await press("Confirm drop-off");
  await press("They roll", "radio");
}

/** Opens a driver's app on a search that has one offer. */
export async function openOffers(professionalOptions?: Parameters<typeof createProfessional>[1]) {
  const [driver, professional] = await Promise.all([
    createDriver(server),
    createProfessional(server, professionalOptions),
  ]);
  const { id: requestId } = await requestTow(driver);
  await acceptIncomingRequests(professional);
  await openApp(driver);
  return { driver, professional, requestId };
}
