import type { Page } from "@playwright/test";
import { createHiredRequest, createRequestStubs } from "@/test/fixtures/activity";
import { UNCOVERED_ADDRESS } from "@/test/fixtures/request";
import { DRIVER } from "@/test/fixtures/users";
import { createPage } from "@/test/support/fake-api";
import { type Scene, tap } from "../scene";

const user = DRIVER;
const openEmergencySheet = (page: Page) => tap(page, "Emergência");

export const scenes: Scene[] = [
  { name: "home", isMainFlow: true, user },
  { name: "home-no-vehicle", user, api: { "GET /vehicles": createPage([]) } },
  { name: "home-offline", user, device: { isOnline: false } },
  {
    name: "home-not-covered",
    user: { ...user, name: "Maria-Auxiliadora Vasconcelos" },
    api: { "GET /geocoding/reverse": UNCOVERED_ADDRESS },
  },
  { name: "home-suspended", user: { ...user, suspensionReason: "Pedidos falsos repetidos." } },
  {
    name: "home-active-request",
    user,
    api: createRequestStubs(createHiredRequest("en_route")),
    prepare: (page) => tap(page, "Voltar"),
  },
  {
    name: "home-draft",
    user,
    async prepare(page) {
      await tap(page, "Guincho");
      await page.getByLabel("Número, km ou referência").fill("820");
      await tap(page, "Voltar");
      await tap(page, "Voltar");
    },
  },
  { name: "emergency", isMainFlow: true, user, prepare: openEmergencySheet },
  {
    name: "emergency-no-location",
    device: { locationAccess: "denied", isOnline: false },
    prepare: openEmergencySheet,
  },
];
