import { createServer } from "node:net";
import pg from "pg";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createDatabaseIfMissing } from "../../dev/database-administration";
import { developmentEnvironment } from "../../dev/environment";
import { listenOnPort } from "../../src/core/http/http-server";

describe("createDatabaseIfMissing", () => {
  it("says what to set when the server is unreachable", async () => {
    const closingServer = createServer((socket) => socket.destroy());
    const port = await listenOnPort(closingServer, 0, "127.0.0.1");
    onTestFinished(() => void closingServer.close());

    const result = createDatabaseIfMissing(`postgres://127.0.0.1:${port}/pisca`);

    await expect(result).rejects.toThrow(/unreachable.*DATABASE_URL/);
  });

  it("says what to set when the login is refused", async () => {
    const url = new URL(developmentEnvironment.DATABASE_URL);
    url.username = "pisca_unknown_role";

    await expect(createDatabaseIfMissing(url.href)).rejects.toThrow(
      /pisca_unknown_role.*DATABASE_URL/,
    );
  });

  it("says what to install when PostGIS is not among the available extensions", async () => {
    const query = vi.spyOn(pg.Client.prototype, "query");
    query.mockImplementationOnce(async () => ({ rowCount: 0 }));
    onTestFinished(() => query.mockRestore());

    const result = createDatabaseIfMissing(developmentEnvironment.DATABASE_URL);

    await expect(result).rejects.toThrow(/PostGIS extension is not installed.*DATABASE_URL/);
  });
});
