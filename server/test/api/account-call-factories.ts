import { createApplicationDraft } from "../support/applications";
import { createImage, createTestDocument } from "../support/documents";
import { createTestProfessional } from "../support/professionals";
import { requestCode } from "../support/sign-in";
import { createTestDriver, generatePhone } from "../support/users";
import { CAR, createTestVehicle } from "../support/vehicles";
import type { CallFactory } from "./calls";

async function createCodeCall() {
  const phone = generatePhone();
  return { body: { phone, code: await requestCode(phone), locale: "en" } };
}

async function createVehicleCall(body?: object) {
  const user = await createTestDriver();
  return { user, parameters: { id: (await createTestVehicle(user)).id }, body };
}

async function createOwnProfileCall() {
  const user = await createTestProfessional();
  return { user, parameters: { id: user.id } };
}

export const accountCallFactories: Record<string, CallFactory> = {
  sendVerificationCode: () => ({ body: { phone: generatePhone(), locale: "en" } }),
  signIn: createCodeCall,
  changePhone: createCodeCall,
  saveProfile: () => ({ body: { role: "driver", name: "Marina Duarte", cpf: "52998224725" } }),
  saveLocale: () => ({ body: { locale: "en" } }),
  savePushToken: () => ({ body: { token: "device-1", platform: "android" } }),

  createVehicle: () => ({ body: CAR }),
  updateVehicle: () => createVehicleCall(CAR),
  deleteVehicle: createVehicleCall,

  uploadDocument: async () => ({
    body: { kind: "report_photo", file: await createImage().jpeg().toBuffer() },
  }),
  async getDocumentImage() {
    const user = await createTestProfessional();
    return { user, parameters: { id: await createTestDocument(user, "licence") } };
  },
  async submitApplication() {
    const user = await createApplicationDraft();
    return { user, body: user.application };
  },
  savePrices: () => ({
    body: {
      prices: [{ service: "tow", baseFeeCents: 15_000, perKmCents: 400, heavySurchargeCents: 0 }],
    },
  }),
  saveProfessionalSettings: () => ({
    body: {
      acceptsCard: true,
      pixKey: "guincho@example.com",
      isInstantQuoteEnabled: true,
      instantQuoteMaxPickupKm: 10,
      instantQuoteMaxTowKm: 50,
    },
  }),
  getPublicProfile: createOwnProfileCall,
  listRatings: createOwnProfileCall,
};
