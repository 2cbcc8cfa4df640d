import { expect, type Page } from "@playwright/test";
import { getRequest } from "@/lib/api/generated";
import { tap } from "@/test/screenshots/scene";
import {
  createDriver,
  createReviewer,
  hireFirstOffer,
  PHOTO_PATH,
  requestTow,
} from "@/test/support/server-users";
import { test } from "./support/fixtures";
import { completeJob, expectText, fillFields, signUp } from "./support/page-actions";

async function uploadPhoto(page: Page, fieldLabel: string) {
  await tap(page, `Add photo: ${fieldLabel}`);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, "Take a photo"),
  ]);
  await fileChooser.setFiles(PHOTO_PATH);
}

async function submitApplication(page: Page) {
  await tap(page, "Start my application");
  await fillFields(page, {
    "Company or person name": "Reboque Mooca",
    "CPF or CNPJ": "12.abc.345/01de-35",
  });
  await tap(page, /Choose a city/);
  await fillFields(page, { "Search for a city": "sao paulo" });
  await tap(page, "São Paulo – SP");
  await tap(page, "Continue");
  await tap(page, "Flatbed", "radio");
  await fillFields(page, { Plate: "RMO5C21" });
  await tap(page, "Continue");
  for (const label of ["Driver licence", "Vehicle document (CRLV)", "Truck photos"]) {
    await uploadPhoto(page, label);
  }
  await expect(page.getByText("Uploaded")).toHaveCount(3);
  await tap(page, "Continue");
  await tap(page, "Towing", "checkbox");
  await tap(page, "Car", "checkbox");
  await tap(page, "Continue");
  await tap(page, "Submit");
}

test("a new number is rejected, resubmits, is approved and completes a job", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await signUp(page, server, "Professional");
  await submitApplication(page);
  await expectText(page, "Under review");

  const reviewerPage = await openPhone(await createReviewer(server));
  await tap(reviewerPage, /Reboque Mooca/);
  await tap(reviewerPage, "Reject");
  await fillFields(reviewerPage, { Reason: "The plate differs from the document." });
  await tap(reviewerPage, "Confirm rejection");

  await expectText(page, "The plate differs from the document.");
  await tap(page, "Fix and resubmit");
  await tap(page, "Edit: Truck");
  await fillFields(page, { Plate: "RMO5C22" });
  await tap(page, "Continue");
  await tap(page, "Resubmit");
  await expectText(page, "Under review");

  await reviewerPage.reload();
  await tap(reviewerPage, /Reboque Mooca/);
  await tap(reviewerPage, "Approve");

  await expect(page.getByText("Under review")).toHaveCount(0);
  await tap(page, "Set prices");
  await tap(page, /Towing/);
  await fillFields(page, { "Base fee": "150", "Rate per km": "4,00" });
  await tap(page, "Save");
  await tap(page, "Done");
  await tap(page, "Jobs", "tab");
  await tap(page, "Online", "switch");
  await expectText(page, "You're online");

  const driver = await createDriver(server);
  const { id } = await requestTow(driver);
  await tap(page, "Accept");
  await expectText(page, "Offer sent");
  await hireFirstOffer(driver, id);
  await completeJob(page);

  await expect
    .poll(async () => (await getRequest({ client: driver.client, path: { id } })).data)
    .toMatchObject({ status: "completed", priceCents: 23_000 });
});
