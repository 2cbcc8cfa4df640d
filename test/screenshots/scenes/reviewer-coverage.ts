import { REVIEWER } from "@/test/fixtures/users";
import { createPage, NETWORK_ERROR } from "@/test/support/fake-api";
import { createQueryStateScenes } from "../query-state-scenes";
import { type Scene, tap } from "../scene";

const states = { user: REVIEWER, open: { name: "Coverage" } } as const;
const cities = {
  user: REVIEWER,
  open: { name: "StateCoverage", params: { stateCode: "SC" } },
} as const;

export const scenes: Scene[] = [
  ...createQueryStateScenes("GET /coverage/states", { name: "reviewer-coverage", ...states }),
  {
    name: "reviewer-coverage-no-results",
    ...states,
    api: { "GET /coverage/cities": createPage([]) },
    async prepare(page) {
      await page.getByLabel("Buscar cidade").fill("Atlântida");
      await page.getByText("Nenhuma cidade encontrada").waitFor();
    },
  },
  ...createQueryStateScenes("GET /coverage/cities", { name: "reviewer-coverage-state", ...cities }),
  {
    name: "reviewer-coverage-state-confirmation",
    ...cities,
    prepare: (page) => tap(page, "Estado inteiro", "switch"),
  },
  {
    name: "reviewer-coverage-city-failed",
    ...cities,
    api: { "PUT /coverage/cities/{ibgeCode}": NETWORK_ERROR },
    prepare: (page) => tap(page, "Blumenau – SC", "switch"),
  },
];
