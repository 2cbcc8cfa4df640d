import { pasteText } from "./actions";

const CAR_FIELDS = { Make: "Fiat", Model: "Argo", Year: "2021", Colour: "Prata", Plate: "ABC1D23" };

export async function fillVehicleForm(overrides: Partial<typeof CAR_FIELDS> = {}) {
  for (const [label, text] of Object.entries({ ...CAR_FIELDS, ...overrides })) {
    await pasteText(label, text);
  }
}
