import { describe, expect, it, vi } from "vitest";
import {
  purgeUploadsHandler,
  UNATTACHED_UPLOAD_LIFETIME_MS,
} from "../../src/documents/purge-uploads";
import { createApplicationDraft, createPendingApplicant } from "../support/applications";
import { createTestDocument, listStoredFiles } from "../support/documents";
import { server } from "../support/test-server";

async function runPurgeAfter(durationMs: number) {
  await server.advanceClock(durationMs);
  await purgeUploadsHandler.handle(server.context, {});
}

describe("the upload purge", () => {
  it("removes uploads that were never attached", async () => {
    await createApplicationDraft();

    await runPurgeAfter(UNATTACHED_UPLOAD_LIFETIME_MS);

    expect(await listStoredFiles()).toEqual([]);
  });

  it("keeps the uploads of a recent draft", async () => {
    await createApplicationDraft();

    await runPurgeAfter(UNATTACHED_UPLOAD_LIFETIME_MS - 1);

    expect(await listStoredFiles()).toHaveLength(3);
  });

  it("keeps the documents of an application", async () => {
    await createPendingApplicant();

    await runPurgeAfter(UNATTACHED_UPLOAD_LIFETIME_MS);

    expect(await listStoredFiles()).toHaveLength(3);
  });

  it("removes a document that was replaced", async () => {
    const applicant = await createPendingApplicant();
    await applicant.submitApplication({
      licenceDocumentId: await createTestDocument(applicant, "licence"),
    });

    await runPurgeAfter(UNATTACHED_UPLOAD_LIFETIME_MS);

    expect(await listStoredFiles()).not.toContainEqual(
      expect.stringContaining(applicant.application.licenceDocumentId),
    );
  });

  it("removes on the next run a file that the store failed to remove", async () => {
    await createApplicationDraft();
    vi.spyOn(server.documentStore, "remove").mockRejectedValueOnce(new Error("Store unavailable"));
    await runPurgeAfter(UNATTACHED_UPLOAD_LIFETIME_MS).catch(() => undefined);

    await runPurgeAfter(0);

    expect(await listStoredFiles()).toEqual([]);
  });
});
