import type { VehicleSnapshot } from "../../src/vehicles/schemas";

export interface Person {
  phone: string;
  name: string;
}

export interface SampleDriver extends Person {
  vehicle: VehicleSnapshot;
}

export const TEST_PHONES = {
  driver: "+5511999990001",
  professional: "+5511999990002",
  reviewer: "+5511999990003",
};

export const TEST_REVIEWER: Person = { phone: TEST_PHONES.reviewer, name: "Renata Alves" };

export const TEST_DRIVER: SampleDriver = {
  phone: TEST_PHONES.driver,
  name: "Marina Duarte",
  vehicle: {
    class: "car",
    make: "Fiat",
    model: "Argo",
    year: 2021,
    plate: "ABC1D23",
    colour: "Prata",
  },
};

export const SIMULATED_DRIVER: SampleDriver = {
  phone: "+5511999991001",
  name: "Beatriz Nogueira",
  vehicle: {
    class: "car",
    make: "Chevrolet",
    model: "Onix",
    year: 2020,
    plate: "FZT3H58",
    colour: "Branco",
  },
};

/** The drivers of the professionals' past jobs. */
export const PAST_DRIVERS: SampleDriver[] = [
  SIMULATED_DRIVER,
  {
    phone: "+5511999991002",
    name: "Rafael Moreira",
    vehicle: {
      class: "suv",
      make: "Jeep",
      model: "Renegade",
      year: 2019,
      plate: "EKM7B14",
      colour: "Cinza",
    },
  },
  {
    phone: "+5511999991003",
    name: "Juliana Prado",
    vehicle: {
      class: "car",
      make: "Hyundai",
      model: "HB20",
      year: 2022,
      plate: "GDA9F07",
      colour: "Azul",
    },
  },
  {
    phone: "+5511999991004",
    name: "Thiago Barros",
    vehicle: {
      class: "motorcycle",
      make: "Honda",
      model: "CG 160",
      year: 2023,
      plate: "FQR4E18",
      colour: "Vermelha",
    },
  },
  {
    phone: "+5511999991005",
    name: "Camila Rezende",
    vehicle: {
      class: "pickup",
      make: "Fiat",
      model: "Strada",
      year: 2016,
      plate: "FHN2841",
      colour: "Preta",
    },
  },
];
