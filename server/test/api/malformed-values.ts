const PLACEHOLDER = "malformed-value";

const MALFORMED_STRINGS = [
  "",
  "\u0000",
  "a\u0000b",
  "\ud800",
  "x".repeat(2000),
  "'; select 1; --",
  "%_\\",
  "__proto__",
  "00000000-0000-0000-0000-000000000000",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
];

/** JSON texts, because JSON.stringify cannot produce some of them. */
const MALFORMED_JSON_VALUES = [
  ...MALFORMED_STRINGS.map((text) => JSON.stringify(text)),
  ...["1e999", "-1e999", "1e308", "9007199254740993", "2147483648", "-1", "0.5", "5e-324"],
  ...["null", "true", "[]", "[null]", "{}", '{"__proto__":{"length":1},"toString":1}'],
  "[".repeat(1500) + "]".repeat(1500),
];

/** Already URL-encoded, some of them incorrectly. */
export const MALFORMED_PARAMETER_VALUES = [
  ...MALFORMED_STRINGS.map((text) => encodeURIComponent(Buffer.from(text).toString())),
  ...["%", "%E0%A4%A", "%ED%A0%80", "..%2F..%2Fpackage.json", "%26%7C!(%3A*"],
  ...["NaN", "Infinity", "1e999", "9".repeat(30), "2147483648", "-1", "0.5", "5e-324"],
  "9999999999999_ffffffff-ffff-ffff-ffff-ffffffffffff",
];

/** Returns one copy of `value` for each of its nodes, with that node replaced by PLACEHOLDER. */
function listTemplates(value: unknown): unknown[] {
  if (typeof value !== "object" || value === null) return [PLACEHOLDER];

  const childTemplates = Object.entries(value).flatMap(([key, child]) =>
    listTemplates(child).map((template) =>
      Object.assign(structuredClone(value), { [key]: template }),
    ),
  );
  return [PLACEHOLDER, ...childTemplates];
}

/** Returns JSON texts of `validValue` in which one node at a time holds a malformed value. */
export function listMalformedJsonTexts(validValue: unknown) {
  return listTemplates(validValue).flatMap((template) =>
    MALFORMED_JSON_VALUES.map((text) =>
      JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => text),
    ),
  );
}
