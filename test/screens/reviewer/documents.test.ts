import { fireEvent, screen } from "@testing-library/react-native";
import { REVIEWER } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { pressAndroidBack, renderApp, settle } from "@/test/support/render-app";

function openApplication() {
  return renderApp({
    user: REVIEWER,
    open: { name: "ApplicationReview", params: { professionalId: "professional-id" } },
  });
}

async function openLicence() {
  await openApplication();
  await press("Enlarge: Licence");
  return screen.findByTestId("zoomable-photo");
}

describe("the viewer", () => {
  it("requests the document with the session token", async () => {
    const photo = await openLicence();

    expect(photo.props.source).toMatchObject([
      { uri: "http://api.test/documents/licence-id", headers: { Authorization: "Bearer token" } },
    ]);
  });

  it.each([
    ["Next photo", "CRLV"],
    ["Previous photo", "Truck 1"],
  ])("moves with %j to %j", async (button, expectedTitle) => {
    await openLicence();

    await press(button);

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  it("offers a retry when the download fails", async () => {
    const photo = await openLicence();

    fireEvent(photo, "error", { nativeEvent: { error: "Timeout" } });

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("closes on Android Back", async () => {
    await openLicence();

    await pressAndroidBack();
    await settle();

    expect(screen.queryByTestId("zoomable-photo")).not.toBeOnTheScreen();
  });

  it("leaves the application open on Android Back", async () => {
    await openLicence();

    await pressAndroidBack();
    await settle();

    expect(screen.getByRole("button", { name: "Approve" })).toBeOnTheScreen();
  });
});

describe("privacy", () => {
  it("keeps a thumbnail out of the disk cache", async () => {
    await openApplication();

    expect(screen.getAllByTestId("document-image")[0]).toHaveProp("cachePolicy", "memory");
  });

  it("keeps an enlarged document out of the disk cache", async () => {
    expect(await openLicence()).toHaveProp("cachePolicy", "memory");
  });

  it("stores none of the reviewed records on the device", async () => {
    const { device, restart } = await openApplication();
    for (const tab of ["Reports", "Users"]) {
      await press("Back");
      await press(tab, "tab");
      await press(/Reboque Mooca/);
      await settle();
    }

    await restart();

    expect([...device.storage.values()].join()).not.toMatch(/Mooca|Marina/);
  });
});
