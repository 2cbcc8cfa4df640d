import { amountCentsSchema, formatAmount } from "@/lib/input/amount";

describe("amountCentsSchema", () => {
  it.each([
    ["90", 9000],
    ["0", 0],
    ["090", 9000],
    ["3,5", 350],
    ["3.5", 350],
    ["3.75", 375],
    ["19,99", 1999],
    ["1,15", 115],
    [",5", 50],
    ["120,", 12_000],
    ["2.400", 240_000],
    ["2 400", 240_000],
    ["2400,5", 240_050],
    ["1.000.000", 100_000_000],
    ["2,400.75", 240_075],
    ["R$\u00a02.400,75", 240_075],
    [" r$80 ", 8000],
    ["\u202a80\u202c", 8000],
  ])("reads %j as %i cents", (text, expectedCents) => {
    expect(amountCentsSchema.parse(text)).toBe(expectedCents);
  });

  it.each([
    ["", "required"],
    ["R$", "required"],
    ["-20", "negative_amount"],
    ["\u221220", "negative_amount"],
    ["-R$ 20,00", "negative_amount"],
    ["R$ -20", "negative_amount"],
    ["3,755", "too_many_decimals"],
    ["0.250", "too_many_decimals"],
    ["2.400,755", "too_many_decimals"],
    ["2.40.0", "invalid_amount"],
    ["3,5,0", "invalid_amount"],
    ["3 50", "invalid_amount"],
    ["1e3", "invalid_amount"],
    [",", "invalid_amount"],
    ["cem", "invalid_amount"],
  ])("rejects %j with %s", (text, expectedError) => {
    expect(amountCentsSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedError);
  });
});

describe("formatAmount", () => {
  it.each([
    [15_000, "150"],
    [410, "4,10"],
    [240_075, "2400,75"],
  ])("writes %i cents as %j", (cents, expectedText) => {
    expect(formatAmount(cents)).toBe(expectedText);
  });
});
