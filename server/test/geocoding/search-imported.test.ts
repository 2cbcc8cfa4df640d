import { beforeAll, describe, expect, it } from "vitest";
import { MAX_SCANNED_ROW_COUNT } from "../../src/geocoding/find-candidates";
import { createPoint, createRoad, importShapes } from "../support/geodata";
import { SAO_PAULO } from "../support/locations";
import { searchPlaces } from "./search-places";
import { TOWN } from "./town";

/** Within about 50 m. */
function matchPoint(eastKm: number, northKm: number) {
  const { lat, lng } = createPoint(eastKm, northKm);
  return { lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) };
}

describe("GET /geocoding/search after an import", () => {
  beforeAll(async () => {
    await importShapes(TOWN);
  });

  it.each([
    ["av. paulista", "street", "Avenida Paulista"],
    ["paulista", "street", "Avenida Paulista"],
    ["av paulsta", "street", "Avenida Paulista"],
    ["avenda paulista", "street", "Avenida Paulista"],
    ["r. 25 de marco", "street", "Rua 25 de Março"],
    ["av. brig. faria li", "street", "Avenida Brigadeiro Faria Lima"],
    ["faria lima, sao paulo", "street", "Avenida Brigadeiro Faria Lima"],
    ["rod. pres. dutra", "street", "Rodovia Presidente Dutra"],
    ["tv b", "street", "Travessa B"],
    ["br116", "highway", "BR-116"],
    ["vl aurora", "district", "Vila Aurora"],
    ["posto petrosol", "fuel_station", "Posto Petrosol"],
    ["posto", "fuel_station", "Posto Petrosol"],
    ["oficina", "repair_shop", "Oficina Auto Center Aurora"],
    ["bandeirantes km 40", "street", "Rodovia dos Bandeirantes, km 40"],
    ["rodovia dos bandeirantes km 40", "street", "Rodovia dos Bandeirantes, km 40"],
    ["borracharia", "repair_shop", "Borracharia"],
    ["01310-100", "postcode", "Avenida Paulista, 01310-100"],
    ["CEP 04538132", "postcode", "Avenida Brigadeiro Faria Lima, 04538-132"],
    ["01310-999", "fallback", "01310-999"],
  ])("reads %j as the %s %j", async (query, kind, title) => {
    const [place] = await searchPlaces(query, SAO_PAULO);

    expect(place).toMatchObject({ kind, title });
  });

  it.each([
    "Av. Paulista, 1000",
    "avenida paulista 1000",
    "Av Paulista nº 1.000",
    "1000 Av. Paulista",
    "Av. Paulista, 1000, apto 12",
    "Av. Paulista, 1000 - Cerqueira César, São Paulo - SP, 01310-100, Brasil",
  ])("locates the house of %j exactly", async (query) => {
    const [place] = await searchPlaces(query, SAO_PAULO);

    expect(place).toMatchObject({
      label: "Avenida Paulista, 1000, Vila Aurora, São Paulo - SP",
      requiresPinConfirmation: false,
      ...matchPoint(0.5, 0.02),
    });
  });

  it.each(["BR-116 km 230", "br 116, km230", "SP-60 km 230", "Dutra km 230"])(
    "locates the marker of %j exactly",
    async (query) => {
      const [place] = await searchPlaces(query);

      expect(place).toMatchObject({ requiresPinConfirmation: false, ...matchPoint(2, 5) });
    },
  );

  it.each([
    ["Av. Paulista, 1250", matchPoint(0.75, 0.02)],
    ["BR-116 km 227", matchPoint(5, 5)],
  ])("interpolates %j and asks for the pin", async (query, expectedPoint) => {
    const [place] = await searchPlaces(query);

    expect(place).toMatchObject({ requiresPinConfirmation: true, ...expectedPoint });
  });

  it("keeps the typed number on a street without known houses", async () => {
    const [place] = await searchPlaces("rua 25 de março 80");

    expect(place).toMatchObject({ title: "Rua 25 de Março, 80", requiresPinConfirmation: true });
  });

  it("lists a street once although an address spells it differently", async () => {
    expect(await searchPlaces("av. paulista")).toHaveLength(1);
  });

  it.each([
    ["rua das flores", SAO_PAULO, "São Paulo - SP"],
    ["rua das flores", createPoint(-40, 70), "Campinas - SP"],
    ["rua das flores, campinas", SAO_PAULO, "Campinas - SP"],
  ])("ranks %j typed at %j first in %s", async (query, position, expectedCity) => {
    const [place] = await searchPlaces(query, position);

    expect(place).toMatchObject({ kind: "street", label: expect.stringContaining(expectedCity) });
  });

  it("adds a local fallback when the street is known only in another city", async () => {
    const places = await searchPlaces("Rua dos Ipês, 12", SAO_PAULO);

    expect(places.map(({ kind }) => kind)).toEqual(["street", "fallback"]);
  });
});

describe("GET /geocoding/search for a very common word", () => {
  it("finds the nearby street among more matches than are scanned", async () => {
    const distantRoads = Array.from({ length: MAX_SCANNED_ROW_COUNT + 1 }, (_, index) =>
      createRoad("-41,73 -41,74", { name: `Rua Projetada ${index}` }),
    );
    await importShapes([...distantRoads, createRoad("0,0 0,1", { name: "Rua Projetada Norte" })]);

    const [place] = await searchPlaces("rua projetada", SAO_PAULO);

    expect(place?.title).toBe("Rua Projetada Norte");
  });
});
