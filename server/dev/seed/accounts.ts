import { randomUUID } from "node:crypto";
import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { generateCpf } from "@brazilian-utils/brazilian-utils/generate-cpf";
import { eq } from "drizzle-orm";
import type { AppContext } from "../../src/context";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../src/core/clock";
import { getSingleRow } from "../../src/core/database/client";
import { runInTransaction, type TransactionContext } from "../../src/core/database/transaction";
import { createDocument } from "../../src/documents/documents";
import type { DocumentInput } from "../../src/documents/schemas";
import { documents } from "../../src/documents/tables";
import type { Rates } from "../../src/matching/quotes";
import { type Service, SERVICES } from "../../src/professionals/catalog";
import { priceRules, professionalProfiles } from "../../src/professionals/tables";
import { type UserRow, users } from "../../src/users/tables";
import { VEHICLE_CLASSES } from "../../src/vehicles/vehicle-classes";
import type { Company } from "./companies";
import { getCyclicItem } from "./get-cyclic-item";
import type { Person } from "./people";
import { drawDocumentPhoto, drawTruckPhoto } from "./photos";

const ACCOUNT_AGE_MS = 120 * DAY_MS;
const BASE_FEE_CENTS: Record<Service, number> = {
  tow: 15_000,
  tire: 8000,
  jump: 9000,
  fuel: 7000,
  locksmith: 12_000,
};
const MARKUPS_CENTS = [0, 2500, 5000, 1500];

/** Returns the id of the user with `person.phone`. Only a new user goes through `initialize`. */
export function ensureUser(
  context: AppContext,
  { phone, name }: Person,
  role: UserRow["role"],
  initialize?: (transaction: TransactionContext, userId: string) => Promise<unknown>,
): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const [existingUser] = await database.select().from(users).where(eq(users.phone, phone));
    if (existingUser) return existingUser.id;

    const createdAt = addMilliseconds(clock.now(), -ACCOUNT_AGE_MS);
    const { id } = getSingleRow(
      await database
        .insert(users)
        .values({ phone, name, role, cpf: generateCpf(), createdAt })
        .returning(),
    );
    await initialize?.(transaction, id);
    return id;
  });
}

export function getRates({ variant }: Company, service: Service): Rates {
  return {
    baseFeeCents: BASE_FEE_CENTS[service] + getCyclicItem(MARKUPS_CENTS, variant),
    perKmCents: service === "tow" ? 400 : 0,
    heavySurchargeCents: service === "tow" ? 30_000 : 8000,
  };
}

function getTruckPlate({ variant }: Company): string {
  return `GUI2C${40 + variant}`;
}

async function insertDocuments(
  context: AppContext,
  ownerId: string,
  company: Company,
): Promise<void> {
  const licenceFields = {
    Nome: company.name,
    Categoria: "D",
    Observações: "Exerce atividade remunerada",
  };
  const vehicleFields = {
    Proprietário: company.legalName,
    Placa: getTruckPlate(company),
    Espécie: "Caminhão guincho",
  };
  const uploads: DocumentInput[] = [
    { kind: "licence", file: await drawDocumentPhoto("Habilitação", licenceFields) },
    { kind: "vehicle_doc", file: await drawDocumentPhoto("Documento do veículo", vehicleFields) },
    { kind: "truck_photo", file: await drawTruckPhoto(company, "day") },
    { kind: "truck_photo", file: await drawTruckPhoto(company, "dusk") },
  ];
  for (const upload of uploads) await createDocument(context, ownerId, upload);
  await context.database
    .update(documents)
    .set({ isAttached: true })
    .where(eq(documents.ownerId, ownerId));
}

export async function insertCompany(
  context: AppContext,
  userId: string,
  company: Company,
  status: "pending" | "approved",
): Promise<void> {
  const { database, clock } = context;
  await database.insert(professionalProfiles).values({
    ...company,
    userId,
    status,
    taxId: generateCnpj(),
    truckPlate: getTruckPlate(company),
    services: [...SERVICES],
    classes: [...VEHICLE_CLASSES],
    submittedAt: addMilliseconds(
      clock.now(),
      status === "pending" ? -3 * HOUR_MS : -ACCOUNT_AGE_MS,
    ),
    acceptsCard: company.variant % 4 !== 1,
    pixKey: company.variant % 2 === 0 ? randomUUID() : null,
  });
  await database.insert(priceRules).values(
    SERVICES.map((service) => ({
      professionalId: userId,
      service,
      ...getRates(company, service),
    })),
  );
  await insertDocuments(context, userId, company);
}
