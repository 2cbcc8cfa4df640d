import { convertLicensePlateToMercosul } from "@brazilian-utils/brazilian-utils/convert-license-plate-to-mercosul";
import { and, inArray, isNull, ne, type SQLWrapper } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { AppContext } from "../../context";
import { professionalProfiles } from "../../professionals/tables";
import { users } from "../../users/tables";
import { listUserSummaries } from "../users/user-summaries";
import type { DuplicateWarning } from "./schemas";

const MAX_WARNING_COUNT_PER_FIELD = 10;

interface Applicant {
  id: string;
  cpf: string | null;
  taxId: string;
  truckPlate: string;
}

/** ABC1234 and ABC1C34 are one vehicle: the Mercosul form writes the second digit as a letter. */
function listPlateForms(plate: string): string[] {
  const olderPlate = plate.replace(/(?<=\d)[A-J]/, (letter) =>
    String("ABCDEFGHIJ".indexOf(letter)),
  );
  return [olderPlate, convertLicensePlateToMercosul(olderPlate)];
}

/** Finds other accounts with the applicant's truck plate, CNPJ or CPF, as a person or as a business. */
export async function findDuplicates(
  context: AppContext,
  applicant: Applicant,
): Promise<DuplicateWarning[]> {
  const { database } = context;
  const { userId, taxId, truckPlate } = professionalProfiles;
  const taxIds = [applicant.taxId, applicant.cpf].filter((value) => value !== null);
  const taxIdHolderIds = union(
    database.select({ id: userId }).from(professionalProfiles).where(inArray(taxId, taxIds)),
    database.select({ id: users.id }).from(users).where(inArray(users.cpf, taxIds)),
  );
  const plateHolderIds = database
    .select({ id: userId })
    .from(professionalProfiles)
    .where(inArray(truckPlate, listPlateForms(applicant.truckPlate)));

  async function listWarnings(
    field: DuplicateWarning["field"],
    holderIds: SQLWrapper,
  ): Promise<DuplicateWarning[]> {
    const isOtherHolder = and(
      inArray(users.id, holderIds),
      ne(users.id, applicant.id),
      isNull(users.deletionRequestedAt),
    );
    const holders = await listUserSummaries(context, isOtherHolder, MAX_WARNING_COUNT_PER_FIELD);
    return holders.map((user) => ({ field, user }));
  }

  return [
    ...(await listWarnings("taxId", taxIdHolderIds)),
    ...(await listWarnings("truckPlate", plateHolderIds)),
  ];
}
