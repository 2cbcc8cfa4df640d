import { assert, describe, expect, it } from "vitest";
import { server } from "../support/test-server";
import { sendCall } from "./calls";
import { createValidCall } from "./create-valid-call";
import {
  createUserWithRole,
  listAllowedRoles,
  listDeniedRoles,
  type Operation,
  operations,
} from "./operations";

// These lists repeat the routes' own rules on purpose: loosening a rule must fail a test.
const PUBLIC_OPERATION_IDS = [
  "checkLiveness",
  "checkReadiness",
  "getSharePage",
  "getSharePageFont",
  "sendVerificationCode",
  "signIn",
];
const REVIEWER_PATH = /^\/(review|coverage)\//;
const ACCOUNT_OPERATION_IDS = [
  "deleteAccount",
  "exportUserData",
  "getCurrentUser",
  "getDocumentImage",
  "getProfessionalProfile",
  "listOwnReports",
  "saveLocale",
  "savePushToken",
  "signOut",
];
const JOB_COMPLETION_OPERATION_IDS = [
  "changeJobStatus",
  "closeStalledJob",
  "closeStalledRequest",
  "getActiveJob",
  "getActiveRequest",
  "getJob",
  "getPresence",
  "getRequest",
  "getShareLink",
  "revokeShareLink",
  "sendPing",
];
const SUSPENDED_USER_OPERATION_IDS = [...ACCOUNT_OPERATION_IDS, ...JOB_COMPLETION_OPERATION_IDS];

const publicOperations = operations.filter(({ operationId }) =>
  PUBLIC_OPERATION_IDS.includes(operationId),
);
const protectedOperations = operations.filter((operation) => !publicOperations.includes(operation));
const reviewerOperations = operations.filter(({ path }) => REVIEWER_PATH.test(path));

describe("an allowed user", () => {
  it.each(protectedOperations)("succeeds at $operationId", async (operation) => {
    const response = await sendCall(operation, await createValidCall(operation));

    expect(response.ok, response.text).toBe(true);
  });
});

describe("an anonymous client", () => {
  it.each(publicOperations)("succeeds at $operationId", async (operation) => {
    const call = await createValidCall(operation);

    const response = await sendCall(operation, { ...call, user: undefined });

    expect(response.ok, response.text).toBe(true);
  });

  it.each(protectedOperations)("gets 401 from $operationId", async (operation) => {
    const response = await sendCall(operation, {});

    expect(response).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
  });
});

describe("a user with the wrong role", () => {
  const deniedCases = protectedOperations.flatMap((operation) =>
    listDeniedRoles(operation["x-access"]).map((role) => ({ operation, role })),
  );

  it.each(deniedCases)(
    "gets 403 from $operation.operationId as $role",
    async ({ operation, role }) => {
      const response = await sendCall(operation, { user: await createUserWithRole(role) });

      expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
    },
  );

  it.each(reviewerOperations)("is anyone but a reviewer for $operationId", (operation) => {
    expect(listAllowedRoles(operation["x-access"])).toEqual(["reviewer"]);
  });
});

describe("another user of the owner's role", () => {
  const recordOperations = protectedOperations.filter(
    (operation) => operation.path.includes("{") && !reviewerOperations.includes(operation),
  );

  async function sendCallAsOtherUser(operation: Operation) {
    const call = await createValidCall(operation);
    return sendCall(operation, { ...call, user: await createUserWithRole(call.user.role) });
  }

  it.each(recordOperations)("gets 404 from $operationId", async (operation) => {
    const response = await sendCallAsOtherUser(operation);

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  it.each([
    ["createRequest", { code: "not_found" }],
    ["submitApplication", { fields: { licenceDocumentId: "invalid" } }],
  ])("cannot name the owner's records in the body of %s", async (operationId, expectedBody) => {
    const operation = operations.find((candidate) => candidate.operationId === operationId);
    assert(operation);

    const response = await sendCallAsOtherUser(operation);

    expect(response.body).toMatchObject(expectedBody);
  });
});

describe("a suspended user", () => {
  const allowedOperations = operations.filter(({ operationId }) =>
    SUSPENDED_USER_OPERATION_IDS.includes(operationId),
  );
  const deniedOperations = protectedOperations.filter(
    (operation) => !allowedOperations.includes(operation),
  );

  async function sendCallAsSuspendedUser(operation: Operation) {
    const call = await createValidCall(operation);
    await server.pool.query("update users set suspension_reason = 'Fraude' where id = $1", [
      call.user.id,
    ]);
    return sendCall(operation, call);
  }

  it.each(allowedOperations)("succeeds at $operationId", async (operation) => {
    const response = await sendCallAsSuspendedUser(operation);

    expect(response.ok, response.text).toBe(true);
  });

  it.each(deniedOperations)("gets 403 from $operationId", async (operation) => {
    const response = await sendCallAsSuspendedUser(operation);

    expect(response).toMatchObject({ status: 403, body: { code: "account_suspended" } });
  });
});
