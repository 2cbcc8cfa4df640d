import type { AppContext } from "../context";
import { NotFoundError } from "../core/errors";
import { getNextSearchRadiusKm } from "../matching/search";
import { listPaymentMethods } from "../payments/payments";
import { buildPixPayload } from "../professionals/pix";
import { buildRating } from "../ratings/save-rating";
import { buildTracking } from "../tracking/tracking";
import { assertUnerased, findActiveRequest } from "./find-requests";
import { getRequestRecords, type RequestRecords } from "./request-records";
import type { JobView, ServiceRequest, SharedView } from "./schemas";
import { calculateClosableTime } from "./stalled-jobs";
import { isActiveJobStatus } from "./state-machine";

function findPixPayload({
  request,
  offer,
  profile,
  professionalCity,
}: RequestRecords): string | null {
  if (!isActiveJobStatus(request.status) || !offer?.acceptsPix) return null;
  if (!profile?.pixKey || !professionalCity) return null;
  return buildPixPayload({
    pixKey: profile.pixKey,
    legalName: profile.legalName,
    city: professionalCity,
    amountCents: offer.priceCents,
  });
}

function getVisiblePhone({ request }: RequestRecords, phone: string | null): string | null {
  return isActiveJobStatus(request.status) ? phone : null;
}

async function buildSharedView(
  context: AppContext,
  records: RequestRecords,
  viewerId: string,
): Promise<SharedView> {
  const { request, route, offer, payment, rating, lastPing, timeline } = records;
  return {
    ...request,
    route,
    timeline,
    tracking: lastPing && (await buildTracking(context, request, lastPing)),
    paymentMethods: offer ? listPaymentMethods(offer) : [],
    pixPayload: findPixPayload(records),
    payment,
    rating: rating && buildRating(rating),
    closableAt: calculateClosableTime(request, viewerId, lastPing?.at),
  };
}

export async function getDriverView(
  context: AppContext,
  driverId: string,
  requestId: string,
): Promise<ServiceRequest> {
  const records = await getRequestRecords(context, driverId, requestId);
  const { request, offer, profile, professionalPhone } = records;
  assertUnerased(request);
  return {
    ...(await buildSharedView(context, records, driverId)),
    vehicle: request.vehicle,
    pickup: request.pickup,
    searchRadiusKm: request.searchRadiusKm,
    nextSearchRadiusKm: getNextSearchRadiusKm(request.searchRadiusKm),
    searchExpiresAt: request.searchExpiresAt,
    hiredOfferId: offer?.id ?? null,
    professional: profile && {
      ...profile,
      phone: getVisiblePhone(records, professionalPhone),
    },
  };
}

export async function getJobView(
  context: AppContext,
  professionalId: string,
  requestId: string,
): Promise<JobView> {
  const records = await getRequestRecords(context, professionalId, requestId);
  const { price, driver } = records;
  if (!price) throw new NotFoundError("Job", requestId);

  const view = await buildSharedView(context, records, professionalId);
  const hireIndex = view.timeline.findLastIndex((entry) => entry.status === "hired");
  return {
    ...view,
    timeline: view.timeline.slice(hireIndex),
    priceCents: price.priceCents,
    priceBreakdown: price,
    driver: { name: driver.name, phone: getVisiblePhone(records, driver.phone) },
  };
}

export async function findActiveDriverView(
  context: AppContext,
  driverId: string,
): Promise<ServiceRequest | null> {
  const request = await findActiveRequest(context, driverId);
  return request ? getDriverView(context, driverId, request.id) : null;
}

export async function findActiveJobView(
  context: AppContext,
  professionalId: string,
): Promise<JobView | null> {
  const request = await findActiveRequest(context, professionalId);
  return request ? getJobView(context, professionalId, request.id) : null;
}
