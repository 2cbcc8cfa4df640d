import { getPixPayloadInfo } from "@brazilian-utils/brazilian-utils/get-pix-payload-info";
import { describe, expect, it } from "vitest";
import { buildPixPayload } from "../../src/professionals/pix";

const CHARGE = {
  pixKey: "+5511998765432",
  legalName: "Reboque Mooca",
  city: "São Paulo",
  amountCents: 23_000,
};

describe("buildPixPayload", () => {
  it.each([
    "+5511998765432",
    "pix@reboque.example",
    "12ABC34501DE35",
    "71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d",
  ])("charges the amount in reais to key %s", (pixKey) => {
    const payload = buildPixPayload({ ...CHARGE, pixKey });

    expect(getPixPayloadInfo(payload)).toMatchObject({ key: pixKey, amount: 230 });
  });

  it.each([
    ["Auto Socorro São João da Conceição Ltda.", "Auto Socorro Sao Joao da"],
    ["Guincho 24h 🚚 Irmãos", "Guincho 24h Irmaos"],
    ["拖车服务", "Profissional"],
  ])("writes the name %j as %j", (legalName, expected) => {
    const payload = buildPixPayload({ ...CHARGE, legalName });

    expect(getPixPayloadInfo(payload)?.merchantName).toBe(expected);
  });

  it("shortens a city to 15 characters", () => {
    const payload = buildPixPayload({ ...CHARGE, city: "São José do Rio Preto" });

    expect(getPixPayloadInfo(payload)?.merchantCity).toBe("Sao Jose do Rio");
  });
});
