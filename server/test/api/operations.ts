import openApiDocument from "../../openapi.json";
import { type AccessRule, type Role, ROLES } from "../../src/core/access";
import { createTestProfessional } from "../support/professionals";
import { createTestUser } from "../support/users";

export interface Operation {
  operationId: string;
  method: "get" | "post" | "put" | "delete";
  path: string;
  "x-access": AccessRule | "public";
  parameters?: { name: string; in: "path" | "query" | "header" }[];
  requestBody?: { content: Record<string, unknown> };
}

/** Every operation of openapi.json. */
export const operations: Operation[] = Object.entries(openApiDocument.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

/** null is a user who has not chosen a role. */
const ALL_ROLES = [...ROLES, null];

export function listAllowedRoles(access: Operation["x-access"]): readonly (Role | null)[] {
  return access === "public" || access.roles === "any" ? ALL_ROLES : access.roles;
}

export function listDeniedRoles(access: Operation["x-access"]) {
  return ALL_ROLES.filter((role) => !listAllowedRoles(access).includes(role));
}

export function createUserWithRole(role: Role | null) {
  return role === "professional"
    ? createTestProfessional()
    : createTestUser({ role, name: "Ana Lima" });
}
