import { expect } from "@playwright/test";
import { listRatings } from "@/lib/api/generated";
import { tap } from "@/test/screenshots/scene";
import { createProfessional } from "@/test/support/server-users";
import { test } from "./support/fixtures";
import { completeJob, expectText, fillFields, signUp } from "./support/page-actions";

test("a driver and a professional run a tow from sign-in to rating", async ({
  server,
  openPhone,
}) => {
  const professional = await createProfessional(server, { isOnline: false });
  const professionalPage = await openPhone(professional, { position: professional.position });
  await tap(professionalPage, "Online", "switch");
  await expectText(professionalPage, "You're online");

  const driverPage = await openPhone();
  await signUp(driverPage, server, "Driver");
  await tap(driverPage, "Towing");
  await fillFields(driverPage, {
    Make: "Fiat",
    Model: "Argo",
    Year: "2021",
    Colour: "Prata",
    Plate: "abc1d23",
  });
  await tap(driverPage, /^(Save|Continue)/);
  await tap(driverPage, "Confirm pick-up");
  await fillFields(driverPage, { "Search address or highway": "santo andre" });
  await driverPage
    .getByRole("button", { name: /^Santo André/ })
    .first()
    .click();
  const pin = driverPage.getByTitle("Drop-off");
  await pin.dragTo(pin, { sourcePosition: { x: 28, y: 8 }, targetPosition: { x: 28, y: 48 } });
  await tap(driverPage, "Confirm drop-off");
  await tap(driverPage, "They roll", "radio");
  await tap(driverPage, "Send request");

  await tap(professionalPage, "Accept");
  await tap(driverPage, "Hire Guincho Bandeirante");
  await tap(driverPage, "Confirm hire");
  await expectText(driverPage, "Arrives in 8 min");
  await completeJob(professionalPage);
  await tap(driverPage, "5 stars", "radio");
  await tap(driverPage, "Send rating");
  await expectText(driverPage, "Rating saved. Thank you!");

  const { data } = await listRatings({
    client: professional.client,
    path: { id: professional.id },
  });
  expect(data.ratingAverage).toBe(5);
});
