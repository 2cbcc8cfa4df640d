import { DRIVER } from "@/test/fixtures/users";
import { createErrorReply, NO_RESPONSE } from "@/test/support/fake-api";
import { type Scene, tap } from "../scene";

const user = DRIVER;
const account = { user, open: { name: "Account" } } as const;

export const scenes: Scene[] = [
  { name: "account", isMainFlow: true, ...account },
  {
    name: "account-longest",
    ...account,
    user: { ...user, name: "Maria Aparecida dos Santos Albuquerque de Vasconcelos Figueiredo" },
  },
  { name: "account-offline", ...account, device: { isOnline: false } },
  { name: "account-language", ...account, prepare: (page) => tap(page, /^Idioma/) },
  { name: "account-appearance", ...account, prepare: (page) => tap(page, /^Aparência/) },
  { name: "account-sign-out", ...account, prepare: (page) => tap(page, "Sair") },
  { name: "account-personal-data", user, open: { name: "PersonalData" } },
  {
    name: "account-personal-data-error",
    user,
    open: { name: "PersonalData" },
    api: { "PUT /me/profile": createErrorReply("internal_error") },
    prepare: (page) => tap(page, "Salvar"),
  },
  { name: "account-change-phone", user, open: { name: "ChangePhone" } },
  ...(["granted", "denied", "blocked"] as const).map((notificationPermission): Scene => ({
    name: `account-notifications-${notificationPermission}`,
    user,
    device: { notificationPermission },
    open: { name: "Notifications" },
  })),
  { name: "account-export", user, open: { name: "DataExport" } },
  {
    name: "account-export-submitting",
    user,
    open: { name: "DataExport" },
    api: { "GET /me/export": NO_RESPONSE },
    prepare: (page) => tap(page, "Salvar ou compartilhar"),
  },
  { name: "account-delete", user, open: { name: "DeleteAccount" } },
  {
    name: "account-delete-refused",
    isMainFlow: true,
    user,
    open: { name: "DeleteAccount" },
    api: { "DELETE /me": createErrorReply("deletion_blocked") },
    async prepare(page) {
      await tap(page, "Excluir minha conta");
      await tap(page, "Sim, excluir");
    },
  },
  ...(["help", "terms", "privacy", "credits"] as const).map((article): Scene => ({
    name: `account-${article}`,
    user,
    open: { name: "Article", params: { article } },
  })),
];
