import { screen } from "@testing-library/react-native";
import { SECOND_MS } from "@/constants/time";
import type { ImagePickResult } from "@/lib/services/image-picker";
import { createUploadStub, PICKED_IMAGE } from "@/test/fixtures/photos";
import { createProfessionalProfile, createProfileStubs } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { takePhoto } from "@/test/support/application-actions";
import {
  type ApiStub,
  createErrorReply,
  type FakeApi,
  NETWORK_ERROR,
  NO_RESPONSE,
} from "@/test/support/fake-api";
import { advanceTime, renderApp, settle } from "@/test/support/render-app";

const UPLOAD_ROUTE = "POST /documents";
const SUBMIT_ROUTE = "PUT /me/professional/application";
const SLOW_UPLOAD_MS = 5 * SECOND_MS;
const SAVED_PHOTO_COUNT = 3;

function uploadSlowly() {
  return new Promise((resolve) => setTimeout(resolve, SLOW_UPLOAD_MS, { id: "late-id" }));
}

async function openPhotosStep({
  upload = createUploadStub(),
  imagePickResult = PICKED_IMAGE,
}: { upload?: ApiStub; imagePickResult?: ImagePickResult } = {}) {
  const app = await renderApp({
    user: PROFESSIONAL,
    open: { name: "Application" },
    device: { imagePickResult },
    api: {
      ...createProfileStubs({ status: "rejected" }),
      [UPLOAD_ROUTE]: upload,
      [SUBMIT_ROUTE]: createProfessionalProfile(),
    },
  });
  await press("Edit: Photos");
  return app;
}

async function addTruckPhoto(options?: Parameters<typeof openPhotosStep>[0]) {
  const app = await openPhotosStep(options);
  await takePhoto("Truck photos");
  await settle();
  return app;
}

/** Returns the body that was sent. */
async function resubmitApplication(api: FakeApi) {
  await settle();
  await press("Continue");
  await press("Resubmit");
  await settle();
  return api.listCalls(SUBMIT_ROUTE)[0]?.body;
}

describe("editing", () => {
  it("adds a photo after the saved ones", async () => {
    const { api } = await addTruckPhoto();

    expect(await resubmitApplication(api)).toMatchObject({
      truckPhotoIds: ["truck-photo-1", "upload-1"],
    });
  });

  it("replaces a photo from the gallery", async () => {
    const { api } = await openPhotosStep();

    await press("Replace: Driver licence");
    await press("Choose from gallery");

    expect(await resubmitApplication(api)).toMatchObject({ licenceDocumentId: "upload-1" });
  });

  it("does not bring back a photo that was removed during its upload", async () => {
    const { api } = await addTruckPhoto({ upload: uploadSlowly });

    await press("Remove: Truck photos 2");
    await advanceTime(SLOW_UPLOAD_MS);

    expect(await resubmitApplication(api)).toMatchObject({ truckPhotoIds: ["truck-photo-1"] });
  });
});

describe("uploading", () => {
  it("still shows progress after the timeout of an ordinary call", async () => {
    await addTruckPhoto({ upload: NO_RESPONSE });

    await advanceTime(30 * SECOND_MS);

    expect(screen.getByRole("progressbar", { name: "Uploading 0%" })).toBeOnTheScreen();
  });

  it("uploads one photo at a time", async () => {
    await addTruckPhoto({ upload: NO_RESPONSE });

    await takePhoto("Truck photos");

    expect(await screen.findByText("Waiting")).toBeOnTheScreen();
  });

  it("keeps the user on the step until the upload ends", async () => {
    await addTruckPhoto({ upload: NO_RESPONSE });

    await press("Continue");

    expect(await screen.findByText("Wait for the photo to finish uploading.")).toBeOnTheScreen();
  });

  it("keeps an upload that finishes while the camera is open", async () => {
    const { device } = await addTruckPhoto({ upload: uploadSlowly });
    const slowPick = new Promise((resolve) =>
      setTimeout(resolve, SLOW_UPLOAD_MS + SECOND_MS, PICKED_IMAGE),
    );
    // The fake picker resolves with this value, so a promise in its place delays the pick.
    device.state.setState({ imagePickResult: Object.assign(slowPick, PICKED_IMAGE) });

    await takePhoto("Truck photos");
    await advanceTime(SLOW_UPLOAD_MS);
    await advanceTime(SECOND_MS);

    expect(screen.getAllByText("Uploaded")).toHaveLength(SAVED_PHOTO_COUNT + 1);
  });

  it("names the cause of a refusal", async () => {
    await addTruckPhoto({ upload: createErrorReply("unsupported_image") });

    expect(screen.getByText("Send a JPEG, PNG or WebP photo.")).toBeOnTheScreen();
  });

  it("uploads a failed photo on retry", async () => {
    const { api } = await addTruckPhoto({ upload: NETWORK_ERROR });
    api.stub({ [UPLOAD_ROUTE]: createUploadStub() });

    await press("Retry upload");
    await settle();

    expect(screen.getAllByText("Uploaded")).toHaveLength(SAVED_PHOTO_COUNT + 1);
  });

  it("uploads a photo taken offline when the connection returns", async () => {
    const { setOnline } = await openPhotosStep();
    await setOnline(false);
    await takePhoto("Truck photos");

    await setOnline(true);

    expect(screen.getAllByText("Uploaded")).toHaveLength(SAVED_PHOTO_COUNT + 1);
  });

  it("uploads an unsent photo after a restart", async () => {
    const { api, restart } = await addTruckPhoto({ upload: NETWORK_ERROR });
    api.stub({ [UPLOAD_ROUTE]: createUploadStub() });

    await restart();
    await press("Fix and resubmit");
    await settle();

    expect(screen.getAllByText("Uploaded")).toHaveLength(SAVED_PHOTO_COUNT + 1);
  });
});

describe("the file on the device", () => {
  it("is deleted once it is uploaded", async () => {
    const { device } = await addTruckPhoto();

    expect(device.deletedImageUris).toEqual([PICKED_IMAGE.uri]);
  });

  it("is kept after a failed upload", async () => {
    const { device } = await addTruckPhoto({ upload: NETWORK_ERROR });

    expect(device.deletedImageUris).toEqual([]);
  });

  it("is deleted when its photo is removed", async () => {
    const { device } = await addTruckPhoto({ upload: NETWORK_ERROR });

    await press("Remove: Truck photos 2");

    expect(device.deletedImageUris).toEqual([PICKED_IMAGE.uri]);
  });
});

describe("camera permission", () => {
  it("offers the gallery when it is denied", async () => {
    await addTruckPhoto({ imagePickResult: { status: "denied" } });

    expect(screen.getByText(/No camera access.*choose from the gallery/)).toBeOnTheScreen();
  });

  it("opens Settings when it is denied permanently", async () => {
    const { device } = await addTruckPhoto({ imagePickResult: { status: "blocked" } });

    await press("Open Settings");

    expect(device.hasOpenedSettings).toBe(true);
  });
});
