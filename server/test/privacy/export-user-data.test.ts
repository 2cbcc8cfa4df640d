import { describe, expect, it } from "vitest";
import { createPendingApplicant } from "../support/applications";
import { createFullHistories, PERSONAL_VALUES } from "../support/full-histories";
import { createTestUser } from "../support/users";

describe("GET /me/export", () => {
  it.each(["driver", "professional"] as const)(
    "contains every personal value of the %s",
    async (party) => {
      const histories = await createFullHistories();

      const { text } = await histories[party].get("/me/export");

      expect(PERSONAL_VALUES[party].filter((value) => !text.includes(value))).toEqual([]);
    },
  );

  it.each([
    ["driver", PERSONAL_VALUES.professional],
    ["professional", PERSONAL_VALUES.driver],
    ["reviewer", Object.values(PERSONAL_VALUES).flat()],
  ] as const)("gives the %s no personal value of anyone else", async (party, otherValues) => {
    const histories = await createFullHistories();

    const { text } = await histories[party].get("/me/export").expect(200);

    expect(otherValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it("does not name the reviewer who acted on the account", async () => {
    const { professional, reviewer } = await createFullHistories();

    const { text } = await professional.get("/me/export").expect(200);

    expect(text).not.toContain(reviewer.name);
  });

  it("contains reports, share links and reviewer actions", async () => {
    const { driver, request } = await createFullHistories();

    const response = await driver.get("/me/export");

    expect(response.body).toMatchObject({
      reportsFiled: [{ requestId: request.id }],
      reportsReceived: [{ outcome: "resolved" }],
      shareLinks: [{ requestId: request.id }],
      reviewActionsReceived: [{ kind: "job_closed" }, { kind: "user_suspended" }],
    });
  });

  it("embeds the stored image of a document", async () => {
    const applicant = await createPendingApplicant();
    const image = await applicant.get(`/documents/${applicant.application.licenceDocumentId}`);

    const response = await applicant.get("/me/export");

    expect(response.body.documents[0]).toMatchObject({
      kind: "licence",
      dataUrl: `data:image/jpeg;base64,${image.body.toString("base64")}`,
    });
  });

  it("works before profile setup", async () => {
    const user = await createTestUser();

    const response = await user.get("/me/export");

    expect(response.body.user.phone).toBe(user.phone);
  });
});
