import { createSession } from "../../src/auth/sessions";
import { getSingleRow } from "../../src/core/database/client";
import { users } from "../../src/users/tables";
import { createHttpClient } from "./http-client";
import { server } from "./test-server";

type UserOverrides = Partial<typeof users.$inferInsert>;

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+551198${String(phoneCount).padStart(7, "0")}`;
}

/** Inserts a signed-in user. The result is the user's row and an HTTP client with their token. */
export async function createTestUser(overrides: UserOverrides = {}) {
  const values = { phone: generatePhone(), createdAt: server.clock.now(), ...overrides };
  const user = getSingleRow(await server.context.database.insert(users).values(values).returning());
  const token = await createSession(server.context, user.id);
  return { ...user, token, ...createHttpClient(token) };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createTestDriver(overrides: UserOverrides = {}) {
  return createTestUser({
    role: "driver",
    name: "Marina Duarte",
    cpf: "52998224725",
    ...overrides,
  });
}

export function createTestReviewer(overrides: UserOverrides = {}) {
  return createTestUser({ role: "reviewer", name: "Renata Alves", ...overrides });
}
