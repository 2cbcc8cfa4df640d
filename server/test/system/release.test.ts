// Installs dist/ outside the checkout with production dependencies only, as an operator would.
import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";
import supertest from "supertest";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { dropDatabase } from "../../dev/database-administration";
import { createTemporaryDatabase } from "../../dev/temporary-database";
import { startSmppServer } from "../support/smpp-server";
import {
  createProductionEnvironment,
  type ServerProcess,
  startServerProcess,
} from "./server-process";

const releaseDirectory = await mkdtemp(join(tmpdir(), "pisca-release-"));
const databaseUrl = await createTemporaryDatabase();
const smsProvider = await startSmppServer();
const environment = createProductionEnvironment(databaseUrl, smsProvider.url);

function runNpm(npmArguments: string[], env: NodeJS.ProcessEnv = environment) {
  return promisify(execFile)("npm", npmArguments, { cwd: releaseDirectory, env });
}

function startRelease() {
  return startServerProcess("npm", ["start", "--silent"], {
    cwd: releaseDirectory,
    env: environment,
  });
}

beforeAll(async () => {
  await cp("dist", releaseDirectory, { recursive: true });
  await runNpm(["ci", "--omit=dev", "--no-audit", "--prefix", releaseDirectory], process.env);
  await runNpm(["run", "migrate"]);
});

afterAll(async () => {
  await smsProvider.stop();
  await dropDatabase(databaseUrl);
  await rm(releaseDirectory, { recursive: true });
});

describe("npm start", () => {
  it("names a missing variable", async () => {
    const result = runNpm(["start"], { ...environment, HASH_SECRET: "" });

    await expect(result).rejects.toThrow("HASH_SECRET");
  });

  it("refuses a database that is not migrated", async () => {
    const emptyDatabaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(emptyDatabaseUrl));

    const result = runNpm(["start"], { ...environment, DATABASE_URL: emptyDatabaseUrl });

    await expect(result).rejects.toThrow("npm run migrate");
  });

  it("shuts down with exit code 0 on SIGTERM", async () => {
    const server = await startRelease();

    expect(await server.stop("SIGTERM")).toBe(0);
  });
});

describe("the running release", () => {
  let server: ServerProcess;
  let client: supertest.Agent;

  beforeAll(async () => {
    server = await startRelease();
    client = supertest(`http://127.0.0.1:${server.port}`);
    return () => server.stop();
  });

  async function signIn(phone: string) {
    await client.post("/auth/code").send({ phone }).expect(204);
    const code = smsProvider.messages.at(-1)?.text.match(/\d{6}/)?.[0];
    const { body } = await client.post("/auth/verify").send({ phone, code }).expect(200);
    return { user: body.user, headers: { Authorization: `Bearer ${body.token}` } };
  }

  it("stays ready after a repeated migration", async () => {
    await runNpm(["run", "migrate"]);

    expect((await client.get("/health")).status).toBe(200);
  });

  it("signs in the user of reviewer:create with a code sent over SMPP", async () => {
    await runNpm([
      "run",
      "reviewer:create",
      "--",
      "--phone",
      "11998760001",
      "--name",
      "Renata Alves",
    ]);

    const { user } = await signIn("11998760001");

    expect(user.role).toBe("reviewer");
  });

  it("imports a city polygon with geo:import", async () => {
    const { features } = JSON.parse(await readFile("data/municipalities.geojson", "utf8"));
    await writeFile(
      join(releaseDirectory, "city.geojson"),
      JSON.stringify({ features: features.slice(0, 1) }),
    );

    const { stdout } = await runNpm(["run", "geo:import", "--", "--boundaries", "city.geojson"]);

    expect(stdout).toContain("Import complete");
  });

  it("calculates a route in its worker thread", async () => {
    const { headers } = await signIn("11998760003");

    const response = await client
      .get("/routes?fromLat=-23.55&fromLng=-46.63&toLat=-22.9&toLng=-47.06")
      .set(headers);

    expect(response.body.distanceKm).toBeGreaterThan(80);
  });

  it("stores an uploaded photo", async () => {
    const { headers } = await signIn("11998760004");
    await client
      .put("/me/profile")
      .set(headers)
      .send({ role: "professional", name: "Otávio Pires", cpf: "52998224725" });
    const photo = await sharp({
      create: { width: 8, height: 8, channels: 3, background: "orange" },
    })
      .png()
      .toBuffer();

    const response = await client
      .post("/documents")
      .set(headers)
      .field("kind", "licence")
      .attach("file", photo, "photo.png");

    expect(response.status).toBe(201);
  });

  it.each([
    ["/share/fonts/inter.woff2", 200],
    ["/dev/sms?phone=11998760001", 404],
    ["/metrics", 404],
  ])("answers GET %s with %i", async (path, expectedStatus) => {
    expect((await client.get(path)).status).toBe(expectedStatus);
  });

  it("serves metrics on a separate port", async () => {
    const response = await supertest(`http://127.0.0.1:${server.metricsPort}`).get("/metrics");

    expect(response.text).toContain("pisca_sockets 0");
  });
});
