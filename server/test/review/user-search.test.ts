import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/core/clock";
import { NEWEST_USER_COUNT } from "../../src/review/users/search-users";
import { createPendingApplicant } from "../support/applications";
import { server } from "../support/test-server";
import { createTestDriver, createTestReviewer } from "../support/users";

const JOAO = { name: "João D’Ávila Conceição", phone: "+5521998765432", cpf: "01234567890" };

async function searchUsers(query: object) {
  const reviewer = await createTestReviewer();
  return (await reviewer.get("/review/users", query).expect(200)).body;
}

describe("GET /review/users", () => {
  it.each([
    "joao",
    "JOÃO",
    "conceicao joão",
    "d'avila",
    "davila",
    "concei",
    "j",
    "co",
    "(21) 99876-5432",
    "+55 21 99876-5432",
    "021 99876-5432",
    "99876-5432",
    "012.345.678-90",
    "01234567890",
  ])("finds only the matching user for %j", async (query) => {
    const user = await createTestDriver(JOAO);
    await createTestDriver();

    const page = await searchUsers({ query });

    expect(page.items).toMatchObject([{ id: user.id }]);
  });

  it.each(["socorro se", "12.abc.345/01de-35"])("finds a business by %j", async (query) => {
    const professional = await createPendingApplicant({
      legalName: "Auto Socorro Sé",
      taxId: "12ABC34501DE35",
    });

    const page = await searchUsers({ query });

    expect(page.items).toMatchObject([{ id: professional.id, legalName: "Auto Socorro Sé" }]);
  });

  it("lists once a user whose name and business both match", async () => {
    await createPendingApplicant({ legalName: "Guincho do Otávio" }, { name: "Otávio Pires" });

    const page = await searchUsers({ query: "otavio" });

    expect(page.items).toHaveLength(1);
  });

  it.each(["%", "_", "\\", "拖车", "joao silva", "oa"])("finds nobody for %j", async (query) => {
    await createTestDriver(JOAO);

    const page = await searchUsers({ query });

    expect(page.items).toEqual([]);
  });

  it("finds a user who is older than the newest users that are scanned first", async () => {
    const user = await createTestDriver(JOAO);
    await server.advanceClock(MINUTE_MS);
    await server.pool.query(
      "insert into users (created_at) select $1 from generate_series(1, $2)",
      [server.clock.now(), NEWEST_USER_COUNT],
    );

    const page = await searchUsers({ query: "joao" });

    expect(page.items).toMatchObject([{ id: user.id }]);
  });

  it("lists every user without a query", async () => {
    await createTestDriver();

    const page = await searchUsers({});

    expect(page.items).toHaveLength(2);
  });

  it("continues with older users from the cursor", async () => {
    const older = await createTestDriver();
    await server.advanceClock(MINUTE_MS);
    await createTestDriver();
    const { nextCursor } = await searchUsers({ query: "marina", limit: 1 });

    const page = await searchUsers({ query: "marina", cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  });

  it("omits a deleted account before its erasure", async () => {
    const user = await createTestDriver(JOAO);
    await user.delete("/me").expect(204);

    const page = await searchUsers({ query: "joao" });

    expect(page.items).toEqual([]);
  });
});
