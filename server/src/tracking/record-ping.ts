import type { AppContext } from "../context";
import { professionalLocationEvent } from "./events";
import { writePing } from "./ping-writer";
import type { Ping } from "./schemas";
import { buildTracking } from "./tracking";

/** A time in the future counts as `receivedAt`, or it would make every later ping look old. */
function getMeasurementTime({ at }: Ping, receivedAt: Date): Date {
  return at && new Date(at) < receivedAt ? new Date(at) : receivedAt;
}

/**
 * Updates the professional's presence and, during a job, relays the position to the driver.
 * Ignores a ping that is older than the latest, and one from an offline professional with no job.
 */
export async function recordPing(
  context: AppContext,
  professionalId: string,
  ping: Ping,
): Promise<void> {
  const receivedAt = context.clock.now();
  const position = { lat: ping.lat, lng: ping.lng };
  const job = await writePing(context.database, {
    professionalId,
    position,
    measuredAt: getMeasurementTime(ping, receivedAt),
    receivedAt,
  });
  if (!job) return;

  const tracking = await buildTracking(context, job, { position, at: receivedAt });
  context.realtime.emit([job.driverId], professionalLocationEvent, {
    requestId: job.id,
    ...tracking,
  });
}
