import { isDeepStrictEqual } from "node:util";
import { and, asc, eq, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { definePreparedQuery } from "../core/database/prepared-query";
import { runInTransaction } from "../core/database/transaction";
import { ApiError, NotFoundError, ValidationError } from "../core/errors";
import { lockUser } from "../users/locking";
import type { VehicleInput } from "./schemas";
import { type VehicleRow, vehicles } from "./tables";

export const MAX_VEHICLE_COUNT = 50;

function matchOwnedVehicle(ownerId: string, vehicleId: string): SQL | undefined {
  return and(eq(vehicles.ownerId, ownerId), eq(vehicles.id, vehicleId));
}

/** A model year runs up to one year ahead of the calendar. */
function assertModelYear({ clock }: AppContext, year: number): void {
  if (year > clock.now().getUTCFullYear() + 1) throw new ValidationError({ year: "invalid_year" });
}

const selectVehicles = definePreparedQuery("select_vehicles", (database) =>
  database
    .select()
    .from(vehicles)
    .where(eq(vehicles.ownerId, sql.placeholder("ownerId")))
    .orderBy(asc(vehicles.createdAt), asc(vehicles.id)),
);

export function listVehicles({ database }: AppContext, ownerId: string): Promise<VehicleRow[]> {
  return selectVehicles(database, { ownerId });
}

export async function getVehicle(
  { database }: AppContext,
  ownerId: string,
  vehicleId: string,
): Promise<VehicleRow> {
  const [vehicle] = await database
    .select()
    .from(vehicles)
    .where(matchOwnedVehicle(ownerId, vehicleId));
  if (!vehicle) throw new NotFoundError("Vehicle", vehicleId);
  return vehicle;
}

/** Without a plate, equal attributes can describe two machines. */
function isSameVehicle(vehicle: VehicleRow, input: VehicleInput): boolean {
  return input.plate !== null && isDeepStrictEqual(vehicle, { ...vehicle, ...input });
}

/** Returns the saved vehicle when `input` repeats it, so that a retry creates no duplicate. */
export async function createVehicle(
  context: AppContext,
  ownerId: string,
  input: VehicleInput,
): Promise<VehicleRow> {
  assertModelYear(context, input.year);
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockUser(transaction, ownerId);
    const savedVehicles = await listVehicles(transaction, ownerId);
    const duplicate = savedVehicles.find((vehicle) => isSameVehicle(vehicle, input));
    if (duplicate) return duplicate;

    if (savedVehicles.length >= MAX_VEHICLE_COUNT) {
      throw new ApiError(
        "vehicle_limit_reached",
        `A driver can save at most ${MAX_VEHICLE_COUNT} vehicles`,
      );
    }
    return getSingleRow(
      await database
        .insert(vehicles)
        .values({ ...input, ownerId, createdAt: clock.now() })
        .returning(),
    );
  });
}

export async function updateVehicle(
  context: AppContext,
  ownerId: string,
  vehicleId: string,
  input: VehicleInput,
): Promise<VehicleRow> {
  assertModelYear(context, input.year);
  const [vehicle] = await context.database
    .update(vehicles)
    .set(input)
    .where(matchOwnedVehicle(ownerId, vehicleId))
    .returning();
  if (!vehicle) throw new NotFoundError("Vehicle", vehicleId);
  return vehicle;
}

export async function deleteVehicle(
  { database }: AppContext,
  ownerId: string,
  vehicleId: string,
): Promise<void> {
  const { rowCount } = await database.delete(vehicles).where(matchOwnedVehicle(ownerId, vehicleId));
  if (rowCount === 0) throw new NotFoundError("Vehicle", vehicleId);
}
