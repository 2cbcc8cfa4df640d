import { describe, expect, it } from "vitest";
import { createReviewer } from "../../src/review/create-reviewer";
import { server } from "../support/test-server";
import { createTestDriver, createTestUser } from "../support/users";

const INPUT = { phone: "(11) 99876-5432", name: "Renata Alves" };
const E164_PHONE = "+5511998765432";

describe("createReviewer", () => {
  it("creates a reviewer from a phone number as typed", async () => {
    const reviewer = await createReviewer(server.context, INPUT);

    expect(reviewer).toMatchObject({ role: "reviewer", phone: E164_PHONE, name: INPUT.name });
  });

  it("returns the same reviewer when repeated", async () => {
    const first = await createReviewer(server.context, INPUT);

    const second = await createReviewer(server.context, INPUT);

    expect(second.id).toBe(first.id);
  });

  it("gives the role to a signed-in user who has none", async () => {
    const user = await createTestUser({ phone: E164_PHONE });

    await createReviewer(server.context, INPUT);

    expect((await user.get("/review/applications")).status).toBe(200);
  });

  it("refuses the number of a driver", async () => {
    await createTestDriver({ phone: E164_PHONE });

    await expect(createReviewer(server.context, INPUT)).rejects.toThrow("a role is set once");
  });

  it("names each invalid argument", async () => {
    await expect(createReviewer(server.context, { phone: "(11) 3333-4444" })).rejects.toThrow(
      "phone: phone_not_mobile, name: required",
    );
  });
});
