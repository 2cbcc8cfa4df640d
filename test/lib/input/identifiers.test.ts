import {
  cpfSchema,
  maskCpf,
  maskTaxId,
  plateSchema,
  taxIdSchema,
  verificationCodeSchema,
} from "@/lib/input/identifiers";
import { typeThroughMask } from "@/test/support/type-through-mask";

const FIELDS = {
  cpf: { schema: cpfSchema, mask: maskCpf },
  taxId: { schema: taxIdSchema, mask: maskTaxId },
  plate: { schema: plateSchema, mask: String },
  code: { schema: verificationCodeSchema, mask: String },
};

describe.each([
  ["pasted", (text: string, mask: (text: string) => string) => mask(text)],
  ["typed", typeThroughMask],
])("%s input", (_, enterText) => {
  it.each([
    ["cpf", "529.982.247-25", "52998224725"],
    ["cpf", " 012.345.678-90 ", "01234567890"],
    ["cpf", "529 982 247\u201325", "52998224725"],
    ["taxId", "529.982.247-25", "52998224725"],
    ["taxId", "11.222.333/0001-81", "11222333000181"],
    ["taxId", "12.abc.345/01de-35", "12ABC34501DE35"],
    ["plate", "abc1d23", "ABC1D23"],
    ["plate", "ABC-1234", "ABC1234"],
    ["plate", "abc 1d23 ", "ABC1D23"],
    ["code", "012345", "012345"],
    ["code", "012 345", "012345"],
  ] as const)("%s %j becomes %s", (field, text, expected) => {
    const { schema, mask } = FIELDS[field];

    expect(schema.parse(enterText(text, mask))).toBe(expected);
  });

  it.each([
    ["cpf", "111.111.111-11", "invalid_cpf"],
    ["cpf", "529.982.247-26", "invalid_cpf"],
    ["cpf", "529.982.247-251", "invalid_cpf"],
    ["taxId", "529.982.247-26", "invalid_cpf"],
    ["taxId", "11.222.xyz333/0001-81", "invalid_cnpj"],
    ["taxId", "00.000.000/0000-00", "invalid_cnpj"],
    ["plate", "AB12345", "invalid_plate"],
    ["plate", "ABC1D234", "invalid_plate"],
    ["code", "12345", "invalid_code"],
  ] as const)("%s %j fails with %s", (field, text, expectedCode) => {
    const { schema, mask } = FIELDS[field];

    expect(schema.safeParse(enterText(text, mask)).error?.issues[0].message).toBe(expectedCode);
  });
});
