import { setMaxListeners } from "node:events";
import { SIMULATED_COMPANIES, type SimulatedCompany } from "../seed/companies";
import { SIMULATED_DRIVER, TEST_PHONES } from "../seed/people";
import { SimulatedDriver } from "./simulated-driver";
import { SimulatedProfessional } from "./simulated-professional";
import { runStep, signIn, type Simulation } from "./simulation";

async function startProfessional(simulation: Simulation, company: SimulatedCompany): Promise<void> {
  const client = await signIn(simulation, company.phone);
  await new SimulatedProfessional(simulation, client, company.position).start();
}

async function startDriver(simulation: Simulation): Promise<void> {
  const client = await signIn(simulation, SIMULATED_DRIVER.phone);
  const professionalClient = await signIn(simulation, TEST_PHONES.professional);
  void new SimulatedDriver(simulation, client, professionalClient).run();
}

/** Plays the seeded users through the public API. Resolves once the professionals are online. */
export async function startSimulator(simulation: Simulation): Promise<void> {
  // Every simulated user listens to the one signal.
  setMaxListeners(Infinity, simulation.signal);
  await Promise.all([
    ...SIMULATED_COMPANIES.map((company) =>
      runStep(simulation, () => startProfessional(simulation, company)),
    ),
    runStep(simulation, () => startDriver(simulation)),
  ]);
}
