import { createProfileStubs, LONGEST_PROFILE } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { createErrorReply, NO_RESPONSE } from "@/test/support/fake-api";
import { createQueryStateScenes } from "../query-state-scenes";
import { type Scene, tap } from "../scene";

const user = PROFESSIONAL;
const profile = { user, open: { name: "Profile" } } as const;
const towPrice = { user, open: { name: "ServicePrice", params: { service: "tow" } } } as const;
const paymentMethods = { user, open: { name: "PaymentMethods" } } as const;
const instantQuotes = { user, open: { name: "InstantQuotes" } } as const;

export const scenes: Scene[] = [
  ...createQueryStateScenes("GET /me/professional", { name: "profile", ...profile }),
  { name: "profile-longest", ...profile, api: createProfileStubs(LONGEST_PROFILE) },
  { name: "profile-not-applied", ...profile, api: createProfileStubs(null) },
  {
    name: "profile-under-review",
    isMainFlow: true,
    ...profile,
    api: createProfileStubs({ status: "pending", prices: [] }),
  },
  {
    name: "profile-rejected",
    ...profile,
    api: createProfileStubs({ status: "rejected", rejectReason: "A foto da CNH está ilegível." }),
  },
  { name: "profile-approved", ...profile, api: createProfileStubs({ prices: [] }) },
  {
    name: "profile-suspended",
    ...profile,
    user: { ...user, suspensionReason: "Cobranças acima do preço fechado." },
    api: createProfileStubs({ status: "suspended" }),
  },
  { name: "profile-preview", user, open: { name: "ProfilePreview" } },
  { name: "profile-payment-methods", isMainFlow: true, ...paymentMethods },
  {
    name: "profile-payment-methods-invalid",
    ...paymentMethods,
    api: {
      "PUT /me/professional/settings": createErrorReply("invalid_input", {
        pixKey: "pix_key_is_cpf",
      }),
    },
    async prepare(page) {
      await page.getByLabel("Chave Pix").fill("529.982.247-25");
      await tap(page, "Salvar");
    },
  },
  {
    name: "profile-instant-quotes",
    isMainFlow: true,
    ...instantQuotes,
    api: createProfileStubs({ isInstantQuoteEnabled: true }),
  },
  {
    name: "profile-instant-quotes-invalid",
    ...instantQuotes,
    async prepare(page) {
      await page.getByLabel("Distância máxima de reboque").fill("900");
      await tap(page, "Salvar");
    },
  },
  ...createQueryStateScenes("GET /me/professional", {
    name: "pricing",
    user,
    open: { name: "Pricing" },
    api: createProfileStubs({ services: ["tow", "tire", "jump"] }),
  }),
  {
    name: "pricing-longest",
    user,
    open: { name: "Pricing" },
    api: createProfileStubs(LONGEST_PROFILE),
  },
  { name: "pricing-tow", isMainFlow: true, ...towPrice },
  { name: "pricing-tow-longest", ...towPrice, api: createProfileStubs(LONGEST_PROFILE) },
  {
    name: "pricing-tow-invalid",
    ...towPrice,
    api: createProfileStubs({ prices: [] }),
    async prepare(page) {
      await page.getByLabel("Valor por km").fill("4,105");
      await tap(page, "Salvar");
    },
  },
  {
    name: "pricing-tow-submitting",
    ...towPrice,
    api: { "PUT /me/professional/prices": NO_RESPONSE },
    prepare: (page) => tap(page, "Salvar"),
  },
  { name: "pricing-tow-removal", ...towPrice, prepare: (page) => tap(page, "Remover preço") },
  { name: "pricing-jump", user, open: { name: "ServicePrice", params: { service: "jump" } } },
];
