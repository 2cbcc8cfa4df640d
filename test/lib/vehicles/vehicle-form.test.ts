import {
  createVehicleFormValues,
  vehicleFormSchema,
  type VehicleFormValues,
} from "@/lib/vehicles/vehicle-form";
import { CAR } from "@/test/fixtures/request";
import { START_TIME } from "@/test/fixtures/time";

function parseForm(changes: Partial<VehicleFormValues>) {
  return vehicleFormSchema.safeParse({ ...createVehicleFormValues(CAR), ...changes });
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

it.each([
  [{ plate: "abc1d23" }, { plate: "ABC1D23" }],
  [{ plate: " ABC-1234 " }, { plate: "ABC1234" }],
  [{ class: "machine", plate: " " }, { plate: null }],
  [{ year: "1900" }, { year: 1900 }],
  [{ year: "2028" }, { year: 2028 }],
] as const)("converts %j to %j", (changes, expected) => {
  expect(parseForm(changes).data).toMatchObject(expected);
});

it.each([
  [{ plate: "AB12345" }, "invalid_plate"],
  [{ class: "machine", plate: "AB12345" }, "invalid_plate"],
  [{ plate: "" }, "required"],
  [{ make: "  " }, "required"],
  [{ year: "21" }, "invalid_year"],
  [{ year: "1899" }, "invalid_year"],
  [{ year: "2029" }, "invalid_year"],
] as const)("refuses %j as %s", (changes, expectedCode) => {
  expect(parseForm(changes).error?.issues[0]?.message).toBe(expectedCode);
});
