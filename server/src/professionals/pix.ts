import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";

// A BR Code needs a name in ASCII. The payer's bank shows the key holder's registered name instead.
const FALLBACK_MERCHANT_NAME = "Profissional";

interface PixCharge {
  pixKey: string;
  legalName: string;
  city: string;
  amountCents: number;
}

/** Builds a static BR Code. The library removes accents and truncates `legalName` and `city`. */
export function buildPixPayload({ pixKey, legalName, city, amountCents }: PixCharge): string {
  const parameters = { key: pixKey, merchantCity: city, amount: amountCents / 100 };
  const payload =
    generatePixPayload({ ...parameters, merchantName: legalName }) ??
    generatePixPayload({ ...parameters, merchantName: FALLBACK_MERCHANT_NAME });
  if (!payload) throw new Error(`Cannot build a Pix payload for amountCents ${amountCents}`);
  return payload;
}
