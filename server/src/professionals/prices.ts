import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction } from "../core/database/transaction";
import { ValidationError } from "../core/errors";
import { lockUser } from "../users/locking";
import { getProfile } from "./profiles";
import type { PriceRule, ProfessionalProfile } from "./schemas";
import { priceRules } from "./tables";

/** Replaces all price rules. Prices already quoted and the review status do not change. */
export function savePrices(
  context: AppContext,
  professionalId: string,
  prices: PriceRule[],
): Promise<ProfessionalProfile> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockUser(transaction, professionalId);
    const { services } = await getProfile(transaction, professionalId);
    const invalidIndex = prices.findIndex((price) => !services.includes(price.service));
    if (invalidIndex >= 0) {
      throw new ValidationError({ [`prices.${invalidIndex}.service`]: "invalid" });
    }

    await database.delete(priceRules).where(eq(priceRules.professionalId, professionalId));
    if (prices.length > 0) {
      await database
        .insert(priceRules)
        .values(prices.map((price) => ({ ...price, professionalId })));
    }
    return getProfile(transaction, professionalId);
  });
}
