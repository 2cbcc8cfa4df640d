import { applyTypedTitle, describeArea, joinAddress } from "@/lib/request-draft/pin";
import {
  createAddress,
  createPlace,
  DISTRICT_PLACE,
  EXACT_PLACE,
  NEARBY_ADDRESS,
  NEARBY_POSITION,
  UNCOVERED_ADDRESS,
  UNKNOWN_STREET_PLACE,
} from "@/test/fixtures/request";

const UNKNOWN_NUMBER_PLACE = createPlace("Rua Rui Barbosa, 714", {
  kind: "street",
  requiresPinConfirmation: true,
});
const UNKNOWN_KM_PLACE = createPlace("BR-116, km 230", {
  kind: "highway",
  requiresPinConfirmation: true,
});

describe("applyTypedTitle", () => {
  it.each([
    ["an unknown street in its city", UNKNOWN_STREET_PLACE, NEARBY_ADDRESS],
    ["an unknown number on its street", UNKNOWN_NUMBER_PLACE, NEARBY_ADDRESS],
    ["an unknown km on its highway", UNKNOWN_KM_PLACE, createAddress("Via Dutra (BR-116)")],
  ])("keeps %s", (_, place, address) => {
    expect(applyTypedTitle({ ...NEARBY_POSITION, place }, address).title).toBe(place.title);
  });

  it.each([
    ["an unknown street in another city", UNKNOWN_STREET_PLACE, UNCOVERED_ADDRESS],
    ["an unknown number on another street", UNKNOWN_NUMBER_PLACE, createAddress("Rua Augusta")],
    ["an exact address", EXACT_PLACE, createAddress("Rua do Gasômetro, 720")],
    ["a district", DISTRICT_PLACE, NEARBY_ADDRESS],
  ])("replaces %s", (_, place, address) => {
    expect(applyTypedTitle({ ...NEARBY_POSITION, place }, address)).toEqual(address);
  });
});

describe("joinAddress", () => {
  it.each([
    ["Rua Augusta", "", "Rua Augusta"],
    ["Rua Augusta", "820", "Rua Augusta, 820"],
    ["Rua Augusta, 812", "820", "Rua Augusta, 820"],
    ["Rua Augusta, 812", "820, fundos", "Rua Augusta, 820, fundos"],
    ["Rua Augusta, 812", "2º subsolo", "Rua Augusta, 812, 2º subsolo"],
    ["Rua Augusta, 812", "em frente ao posto", "Rua Augusta, 812, em frente ao posto"],
    ["BR-116, km 229", "Km 230", "BR-116, Km 230"],
    ["BR-116, km 229", "200 m após o posto", "BR-116, km 229, 200 m após o posto"],
  ])("joins %j and %j", (title, detail, expected) => {
    expect(joinAddress(title, detail)).toBe(expected);
  });

  it("stays within the API's 300 characters", () => {
    expect(joinAddress("a".repeat(2000), "b".repeat(100)).length).toBeLessThanOrEqual(300);
  });
});

describe("describeArea", () => {
  it.each([
    ["Bela Vista, São Paulo - SP", NEARBY_ADDRESS],
    ["Salvador - BA", UNCOVERED_ADDRESS],
  ])("returns %s", (expected, address) => {
    expect(describeArea(address)).toBe(expected);
  });
});
