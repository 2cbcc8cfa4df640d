import type { Coordinates } from "../../src/core/coordinates";
import type { TruckType } from "../../src/professionals/catalog";
import { getCyclicItem } from "./get-cyclic-item";
import { type Person, TEST_PHONES } from "./people";

export interface Company extends Person {
  legalName: string;
  truckType: TruckType;
  baseCityIbgeCode: string;
  /** Unique; it selects the plate, prices, payment methods, truck colour and ratings. */
  variant: number;
}

export interface SimulatedCompany extends Company {
  position: Coordinates;
}

const SAO_PAULO = "3550308";
const RIO_DE_JANEIRO = "3304557";
const BELO_HORIZONTE = "3106200";
const CURITIBA = "4106902";

export const TEST_COMPANY: Company = {
  phone: TEST_PHONES.professional,
  name: "Carlos Teixeira",
  legalName: "Guincho Teixeira",
  truckType: "flatbed",
  baseCityIbgeCode: SAO_PAULO,
  variant: 40,
};

export const APPLICANT_COMPANIES: Company[] = [
  {
    phone: "+5511999992001",
    name: "Otávio Pires",
    legalName: "Reboque Vila Prudente Ltda.",
    truckType: "flatbed",
    baseCityIbgeCode: SAO_PAULO,
    variant: 41,
  },
  {
    phone: "+5541999992002",
    name: "Sandra Kowalski",
    legalName: "Kowalski Auto Socorro",
    truckType: "wheel_lift",
    baseCityIbgeCode: CURITIBA,
    variant: 42,
  },
];

// Every point of the four capitals is within the 30 km search radius of at least three of these.
const STATIONS: [legalName: string, ibgeCode: string, lat: number, lng: number][] = [
  ["Guincho Bandeirante", SAO_PAULO, -23.519, -46.626],
  ["Auto Socorro Sé", SAO_PAULO, -23.548, -46.622],
  ["Reboque Mooca", SAO_PAULO, -23.56, -46.597],
  ["Pinheiros Resgate 24h", SAO_PAULO, -23.567, -46.702],
  ["Guincho Parelheiros", SAO_PAULO, -23.828, -46.727],
  ["Socorro Colônia", SAO_PAULO, -23.851, -46.7],
  ["Reboque Vargem Grande", SAO_PAULO, -23.862, -46.712],
  ["Reboque Tijuca", RIO_DE_JANEIRO, -22.925, -43.233],
  ["Auto Socorro Méier", RIO_DE_JANEIRO, -22.902, -43.28],
  ["Guincho Grajaú", RIO_DE_JANEIRO, -22.922, -43.262],
  ["Botafogo Resgate 24h", RIO_DE_JANEIRO, -22.952, -43.188],
  ["Reboque Campo Grande", RIO_DE_JANEIRO, -22.903, -43.56],
  ["Socorro Guaratiba", RIO_DE_JANEIRO, -22.985, -43.6],
  ["Guincho Cosmos", RIO_DE_JANEIRO, -22.908, -43.612],
  ["Reboque Savassi", BELO_HORIZONTE, -19.938, -43.935],
  ["Auto Socorro Pampulha", BELO_HORIZONTE, -19.862, -43.965],
  ["Guincho Barreiro", BELO_HORIZONTE, -19.976, -44.016],
  ["Horto Resgate 24h", BELO_HORIZONTE, -19.907, -43.914],
  ["Guincho Batel", CURITIBA, -25.443, -49.29],
  ["Auto Socorro Cabral", CURITIBA, -25.406, -49.252],
  ["Reboque Pinheirinho", CURITIBA, -25.523, -49.295],
  ["Cajuru Resgate 24h", CURITIBA, -25.459, -49.212],
];

const TRUCK_TYPES: TruckType[] = ["flatbed", "wheel_lift", "flatbed", "heavy_wrecker"];
const OWNER_NAMES = [
  "Anderson Lima",
  "Márcio Fontes",
  "Paula Siqueira",
  "Edson Ramos",
  "Vera Antunes",
];

export const SIMULATED_COMPANIES: SimulatedCompany[] = STATIONS.map(
  ([legalName, baseCityIbgeCode, lat, lng], index) => ({
    phone: `+551199999${3000 + index}`,
    name: getCyclicItem(OWNER_NAMES, index),
    legalName,
    truckType: getCyclicItem(TRUCK_TYPES, index),
    baseCityIbgeCode,
    variant: index,
    position: { lat, lng },
  }),
);
