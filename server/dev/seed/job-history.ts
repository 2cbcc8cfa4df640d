import { addMilliseconds, MINUTE_MS } from "../../src/core/clock";
import type { TransactionContext } from "../../src/core/database/transaction";
import type { PaymentMethod } from "../../src/payments/schemas";
import type { Service } from "../../src/professionals/catalog";
import { updateRatingAverage } from "../../src/ratings/save-rating";
import type { RatingInput } from "../../src/ratings/schemas";
import type { RequestLocation } from "../../src/requests/locations";
import { getRates } from "./accounts";
import type { Company } from "./companies";
import { getCyclicItem } from "./get-cyclic-item";
import { insertPastJob, type PastJob } from "./past-job";

// The lists have different lengths, so that their combinations rarely repeat.
const SERVICES: Service[] = [
  "tow",
  "jump",
  "tow",
  "tire",
  "tow",
  "locksmith",
  "jump",
  "tow",
  "fuel",
];
const METHODS: PaymentMethod[] = ["pix", "cash", "credit", "pix", "debit", "cash", "pix", "credit"];
const INTERVALS_MINUTES = [25, 95, 140, 185, 930, 160, 1210, 115, 205, 130, 1050, 1580, 240];
const LOCATIONS: RequestLocation[] = [
  {
    address: "Rua Treze de Maio, 820",
    area: "Bela Vista, São Paulo",
    lat: -23.5596,
    lng: -46.6459,
  },
  { address: "Avenida Industrial, 600", area: "Santo André", lat: -23.6487, lng: -46.5329 },
  {
    address: "Rua dos Pinheiros, 1140",
    area: "Pinheiros, São Paulo",
    lat: -23.5668,
    lng: -46.6873,
  },
  { address: "Rua Tuiuti, 1850", area: "Tatuapé, São Paulo", lat: -23.5384, lng: -46.5752 },
  { address: "Avenida Ibirapuera, 2300", area: "Moema, São Paulo", lat: -23.6043, lng: -46.6622 },
  { address: "Avenida Braz Leme, 1500", area: "Santana, São Paulo", lat: -23.5055, lng: -46.6432 },
  { address: "Rua Clélia, 940", area: "Lapa, São Paulo", lat: -23.5259, lng: -46.6917 },
];
const RATINGS: RatingInput[] = [
  { stars: 5, comment: "Chegou antes do previsto e cobrou exatamente o combinado." },
  { stars: 5 },
  { stars: 4, comment: "Bom atendimento. Atrasou um pouco por causa do trânsito." },
  { stars: 5, comment: "Muito cuidadoso com o veículo. Recomendo." },
  { stars: 5 },
  { stars: 5, comment: "Atendeu de madrugada, debaixo de chuva. Nota dez." },
  { stars: 4 },
  { stars: 5, comment: "Educado e rápido. Resolveu em poucos minutos." },
  { stars: 5 },
  { stars: 3, comment: "Resolveu, mas demorou para achar o endereço." },
  { stars: 5 },
];

export interface JobHistory {
  professionalId: string;
  company: Company;
  drivers: Pick<PastJob, "driverId" | "vehicle">[];
  jobCount: number;
  /** The jobs go back in time from here. */
  endTime: Date;
}

export async function insertJobHistory(
  transaction: TransactionContext,
  { professionalId, company, drivers, jobCount, endTime }: JobHistory,
): Promise<void> {
  let completedAt = endTime;
  for (let index = 0; index < jobCount; index++) {
    completedAt = addMilliseconds(
      completedAt,
      -getCyclicItem(INTERVALS_MINUTES, index) * MINUTE_MS,
    );
    const itemIndex = index + company.variant;
    const service = getCyclicItem(SERVICES, itemIndex);
    await insertPastJob(transaction, {
      ...getCyclicItem(drivers, itemIndex),
      professionalId,
      rates: getRates(company, service),
      service,
      pickup: getCyclicItem(LOCATIONS, itemIndex),
      dropoff: service === "tow" ? getCyclicItem(LOCATIONS, itemIndex + 1) : null,
      method: getCyclicItem(METHODS, itemIndex),
      rating: getCyclicItem(RATINGS, itemIndex),
      completedAt,
    });
  }
  await updateRatingAverage(transaction, professionalId);
}
