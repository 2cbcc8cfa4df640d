import { createRoad, createShape } from "../support/geodata";

export const TOWN = [
  createRoad("0,0 1,0 2,0", { highway: "primary", name: "Avenida Paulista" }),
  createRoad("1,0 1,1", { name: "Rua 25 de Março" }),
  createRoad("2,0 2,1", { name: "Avenida Brigadeiro Faria Lima", postal_code: "04538-132" }),
  createRoad("0,0 0,1", { name: "Rua das Flores" }),
  createRoad("0,1 1,1", { name: "Travessa B" }),
  createRoad("0,1 0,1.5", { name: "Rua Bandeirantes" }),
  createRoad("0,12 8,12", { highway: "trunk", name: "Rodovia dos Bandeirantes" }),
  // In Campinas.
  createRoad("-41,73 -41,74", { name: "Rua das Flores" }),
  createRoad("-41,73 -42,73", { name: "Rua dos Ipês" }),
  createRoad("0,5 8,5", {
    highway: "trunk",
    name: "Rodovia Presidente Dutra",
    ref: "BR-116;SP-060",
  }),
  createShape("2,5.01", { highway: "milestone", distance: "230" }),
  createShape("6,5.01", { highway: "milestone", distance: "226", ref: "BR-116" }),
  createShape("0.5,0.02", {
    "addr:street": "Avenida Paulista",
    "addr:housenumber": "1000",
    "addr:postcode": "01310-100",
  }),
  createShape("1.49,0.01 1.51,0.01 1.51,0.03 1.49,0.03 1.49,0.01", {
    building: "yes",
    "addr:street": "Av. Paulista",
    "addr:housenumber": "2000",
  }),
  createShape("0.6,0.1", { place: "neighbourhood", name: "Vila Aurora" }),
  createShape("0.9,0.03", { amenity: "fuel", brand: "Petrosol" }),
  createShape("1.02,0.4", { shop: "car_repair", name: "Auto Center Aurora" }),
  createShape("1.02,0.8", { shop: "tyres" }),
];
