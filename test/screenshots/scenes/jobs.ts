import { createEarnings } from "@/test/fixtures/earnings";
import {
  createJob,
  createJobStubs,
  createOnlineStubs,
  INCOMING_TIRE_CHANGE,
  INSTANT_QUOTE,
} from "@/test/fixtures/jobs";
import { createProfileStubs } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { createErrorReply, createPage, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";

const user = PROFESSIONAL;
const tapToggle: Scene["prepare"] = (page) => tap(page, "Online", "switch");
const tapBack: Scene["prepare"] = (page) => tap(page, "Voltar");

export const scenes: Scene[] = [
  { name: "jobs", isMainFlow: true, user, api: createOnlineStubs() },
  { name: "jobs-loading", user, api: { "GET /me/professional": NO_RESPONSE } },
  { name: "jobs-error", user, api: { "GET /me/professional": createErrorReply("internal_error") } },
  { name: "jobs-offline", user, api: createOnlineStubs(), prepare: goOffline },
  {
    name: "jobs-empty",
    user,
    api: {
      ...createProfileStubs({ ratingAverage: null, ratingCount: 0 }),
      "GET /me/earnings": createEarnings([]),
      "GET /jobs": createPage([]),
    },
  },
  {
    name: "jobs-longest",
    user,
    api: { "GET /me/earnings": createEarnings(Array(17).fill(12_345)) },
  },
  { name: "jobs-submitting", user, api: { "PUT /me/presence": NO_RESPONSE }, prepare: tapToggle },
  {
    name: "jobs-denied",
    user,
    device: { locationAccess: "blocked", notificationPermission: "denied" },
  },
  { name: "jobs-no-fix", user, device: { position: null }, prepare: tapToggle },
  {
    name: "jobs-under-review",
    user,
    api: createProfileStubs({ status: "pending" }),
    prepare: tapToggle,
  },
  {
    name: "jobs-requests",
    isMainFlow: true,
    user,
    api: createOnlineStubs(INCOMING_TIRE_CHANGE, INSTANT_QUOTE),
    async prepare(page) {
      await tap(page, "Voltar");
      await page.getByText(/^Oferta automática de/).waitFor({ state: "hidden" });
    },
  },
  {
    name: "jobs-on-job",
    user,
    api: { ...createOnlineStubs(), ...createJobStubs(createJob("en_route")) },
    prepare: tapBack,
  },
  {
    name: "jobs-suspended",
    user: { ...user, suspensionReason: "Cobrança acima do preço fechado." },
    api: createJobStubs(createJob("arrived")),
    prepare: tapBack,
  },
];
