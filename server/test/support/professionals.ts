import type { Coordinates } from "../../src/core/coordinates";
import type { Rates } from "../../src/matching/quotes";
import { type Service, SERVICES } from "../../src/professionals/catalog";
import { priceRules, professionalProfiles } from "../../src/professionals/tables";
import { presences } from "../../src/tracking/tables";
import { VEHICLE_CLASSES } from "../../src/vehicles/vehicle-classes";
import { moveNorth, moveNorthByRoad, SAO_PAULO } from "./locations";
import { server } from "./test-server";
import { createTestUser } from "./users";

export interface ProfessionalOptions extends Partial<typeof professionalProfiles.$inferInsert> {
  user?: Parameters<typeof createTestUser>[0];
  rates?: Partial<Rates>;
  pricedServices?: Service[];
  position?: Coordinates;
  isOnline?: boolean;
}

const RATES = { baseFeeCents: 15_000, perKmCents: 400, heavySurchargeCents: 30_000 };

/**
 * By default: approved for every service and class, at R$150 + R$4 a km + R$300 for a heavy
 * vehicle, and online 5 km by road from SAO_PAULO. One who is not approved starts offline.
 */
export async function createTestProfessional({
  user: userOverrides,
  rates,
  pricedServices = [...SERVICES],
  position = moveNorthByRoad(SAO_PAULO, 5),
  status = "approved",
  isOnline = status === "approved",
  ...profileOverrides
}: ProfessionalOptions = {}) {
  const { database, clock } = server.context;
  const user = await createTestUser({
    role: "professional",
    name: "Carlos Teixeira",
    cpf: "11144477735",
    ...userOverrides,
  });
  const professionalId = user.id;

  await database.insert(professionalProfiles).values({
    userId: professionalId,
    legalName: "Guincho Bandeirante",
    taxId: "11222333000181",
    truckType: "flatbed",
    truckPlate: "GUI2C40",
    baseCityIbgeCode: "3550308",
    services: [...SERVICES],
    classes: [...VEHICLE_CLASSES],
    status,
    submittedAt: clock.now(),
    acceptsCard: true,
    ...profileOverrides,
  });
  if (pricedServices.length > 0) {
    await database
      .insert(priceRules)
      .values(pricedServices.map((service) => ({ professionalId, service, ...RATES, ...rates })));
  }
  if (isOnline) {
    await database
      .insert(presences)
      .values({ professionalId, isOnline, position, lastSeenAt: clock.now() });
  }

  return {
    ...user,
    position,
    sendPing: (ping: Coordinates & { at?: Date } = position) =>
      user.post("/me/pings", ping).expect(204),
  };
}

export type TestProfessional = Awaited<ReturnType<typeof createTestProfessional>>;

/** Creates professionals at 1, 2, 3... km from SAO_PAULO. */
export function createTestProfessionals(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createTestProfessional({ position: moveNorth(SAO_PAULO, index + 1) }),
    ),
  );
}
