// The specification's twelve acceptance checks, through the screens and against the real server.
import { screen, waitFor } from "@testing-library/react-native";
import { getAdapter } from "axios";
import * as api from "@/lib/api/generated";
import { client } from "@/lib/api/generated/client.gen";
import { pasteText, press } from "@/test/support/actions";
import { fillTowRequest, openOffers } from "@/test/support/driver-actions";
import { dragPin } from "@/test/support/map-actions";
import { openApp, server } from "@/test/support/real-server";
import {
  acceptIncomingRequests,
  addVehicle,
  advanceJob,
  createApplicant,
  createDriver,
  createHiredJob,
  createProfessional,
  moveNorthByRoad,
  requestTow,
} from "@/test/support/server-users";
import { fillVehicleForm } from "@/test/support/vehicle-actions";

const SALVADOR = { lat: -12.9714, lng: -38.5014 };

async function receiveOfferForTow(vehicleClass: api.VehicleClass) {
  const [driver, professional] = await Promise.all([
    createDriver(server),
    createProfessional(server),
  ]);
  await addVehicle(driver, vehicleClass);
  await openApp(driver);
  await fillTowRequest();
  await press("Send request");
  await screen.findByText("Looking for professionals");
  await acceptIncomingRequests(professional);
}

/** Sends the rival's hire at the moment the app sends its own, and collects both HTTP statuses. */
function recordConcurrentHires(sendRivalHire: () => Promise<{ status: number }>) {
  const statuses: number[] = [];
  const recordStatus = ({ status }: { status: number }) => statuses.push(status);
  client.setConfig({
    adapter(config) {
      const response = getAdapter("http")(config);
      if (config.url?.endsWith("/hire")) {
        for (const hire of [response, sendRivalHire()]) hire.then(recordStatus, recordStatus);
      }
      return response;
    },
  });
  return statuses;
}

it("1. a new driver signs in and sees the Request tab with no vehicles", async () => {
  await openApp();

  await pasteText("Mobile number", "(11) 99876-5432");
  await press("Text me a code");
  await screen.findByText("Enter the code");
  await pasteText("6-digit code", await server.readVerificationCode("+5511998765432"));
  await press("Driver", "radio");
  await press("Continue");
  await pasteText("Full name", "Marina Duarte");
  await pasteText("CPF", "529.982.247-25");
  await press("Finish sign-up");

  expect(await screen.findByRole("tab", { name: "Request" })).toBeSelected();
  expect(await screen.findByText("No vehicles yet")).toBeOnTheScreen();
});

it("2. an added car is listed, and deleting it brings back the empty message", async () => {
  await openApp(await createDriver(server));
  await press("Vehicles", "tab");
  await screen.findByText("Add your first vehicle");

  await press("Add vehicle");
  await fillVehicleForm();
  await press("Save vehicle");
  expect(await screen.findByRole("button", { name: /^Edit Fiat/ })).toHaveTextContent(/ABC1D23/);

  await press(/^Edit Fiat/);
  await press("Delete vehicle");
  await press("Delete");
  expect(await screen.findByText("Add your first vehicle")).toBeOnTheScreen();
});

it("3. a pin outside the covered area blocks the request", async () => {
  const driver = await createDriver(server);
  await addVehicle(driver);
  await openApp(driver);
  await press("Jump start");
  await screen.findByRole("button", { name: "Confirm pick-up", disabled: false });

  await dragPin("pickup", SALVADOR);

  expect(await screen.findByText("Not yet covered here")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm pick-up" })).toBeDisabled();
});

it("4. a 20 km tow from a professional 5 km away is offered at R$230 in 8 min", async () => {
  await receiveOfferForTow("car");

  expect(await screen.findByText("R$230")).toBeOnTheScreen();
  expect(screen.getByText("8 min")).toBeOnTheScreen();
});

it("5. a truck's tow includes the heavy surcharge of R$300", async () => {
  await receiveOfferForTow("truck");

  expect(await screen.findByText("R$530")).toBeOnTheScreen();
});

it("6. with nobody online the request expires after 3 min, with a retry", async () => {
  const driver = await createDriver(server);
  await requestTow(driver);
  await openApp(driver);
  await screen.findByText("Looking for professionals");

  await server.advanceClock(180_000);

  expect(
    await screen.findByText("No professionals available; retry or widen radius"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("7. of two drivers who hire one professional at once, exactly one succeeds", async () => {
  const { driver, professional, requestId } = await openOffers();
  const rival = await createDriver(server);
  const rivalOptions = { client: rival.client, path: { id: (await requestTow(rival)).id } };
  await acceptIncomingRequests(professional);
  const [rivalOffer] = (await api.listOffers(rivalOptions)).data.items;
  await press("Hire Guincho Bandeirante");
  const hireStatuses = recordConcurrentHires(() =>
    api.hireOffer({ ...rivalOptions, body: { offerId: rivalOffer.id } }),
  );

  await press("Confirm hire");

  await waitFor(() => expect([...hireStatuses].sort()).toEqual([200, 409]));
  const requests = await Promise.all([
    api.getRequest({ client: driver.client, path: { id: requestId } }),
    api.getRequest(rivalOptions),
  ]);
  expect(requests.map(({ data }) => data.status).sort()).toEqual(["hired", "searching"]);
});

it("8. the driver's marker follows a professional who moves 1 km", async () => {
  const { driver, professional } = await createHiredJob(server);
  await openApp(driver);
  await screen.findByTestId("marker-truck");
  const position = moveNorthByRoad(professional.position, -1);

  await api.sendPing({ client: professional.client, body: position });

  await waitFor(() =>
    expect(screen.getByTestId("marker-truck").props.coordinates).toMatchObject(position),
  );
});

it("9. a job completed in cash shows Rate, and 4 stars update the average", async () => {
  const { driver, professional, requestId } = await createHiredJob(server);
  await advanceJob(professional, requestId, "en_route", "arrived", "in_service");
  const driverApp = await openApp(driver);
  await screen.findByTestId("marker-truck");
  screen.unmount();

  await openApp(professional);
  await press("Completed");
  await press("Cash", "radio");
  await press("Confirm payment received");
  const jobOptions = { client: professional.client, path: { id: requestId } };
  await waitFor(async () =>
    expect((await api.getJob(jobOptions)).data.payment?.method).toBe("cash"),
  );
  screen.unmount();
  await driverApp.reopen();
  await press("4 stars", "radio");
  await press("Send rating");
  await screen.findByText("Rating saved. Thank you!");

  const { data } = await api.listRatings({
    client: professional.client,
    path: { id: professional.id },
  });
  expect(data.ratingAverage).toBe(4);
});

it("10. an offer from a professional without a card machine shows cash only", async () => {
  await openOffers({ acceptsCard: false });

  expect(await screen.findByText("Cash")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Card|Pix)$/)).toBeNull();
});

it("11. a pending professional cannot go online", async () => {
  await openApp(await createApplicant(server));

  await press("Online", "switch");

  expect(
    await screen.findByText("You can go online as soon as your application is approved."),
  ).toBeOnTheScreen();
  expect(screen.getAllByText("Under review")).not.toHaveLength(0);
  expect(screen.getByRole("switch", { name: "Online" })).not.toBeChecked();
});

it("12. a driver with an active request cannot delete the account", async () => {
  const driver = await createDriver(server);
  await requestTow(driver);
  await openApp(driver);
  await press("Back");
  await press("Account", "tab");

  await press("Delete account");
  await press("Delete my account");
  await press("Yes, delete");

  expect(
    await screen.findByText(
      "You have an active request. Finish or cancel it before deleting your account.",
    ),
  ).toBeOnTheScreen();
});
