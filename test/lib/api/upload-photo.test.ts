import type { AxiosProgressEvent, InternalAxiosRequestConfig } from "axios";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/configure-client";
import { client } from "@/lib/api/generated/client.gen";
import { uploadPhoto } from "@/lib/api/upload-photo";

const FILE_PART = { uri: "file:///photo.jpg", name: "photo.jpg", type: "image/jpeg" };

// On the phone, React Native installs its FormData before axios loads and reads the global.
jest.mock("axios", () => {
  globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
  return jest.requireActual("axios");
});

async function captureUpload(onProgress = jest.fn()) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
    status: 201,
    statusText: "",
    headers: {},
    config,
    data: { id: "document-id" },
  }));
  client.setConfig({ adapter });
  await uploadPhoto({
    kind: "licence",
    // The native image picker passes this object where the web's FormData takes a Blob.
    file: FILE_PART as unknown as Blob,
    signal: new AbortController().signal,
    onProgress,
  });
  return adapter.mock.lastCall?.[0];
}

describe("uploadPhoto", () => {
  it("sends the kind and React Native's file part as multipart", async () => {
    const request = await captureUpload();

    expect(request?.data.getParts()).toMatchObject([
      { fieldName: "kind", string: "licence" },
      { fieldName: "file", ...FILE_PART },
    ]);
  });

  it("allows more time than an ordinary call", async () => {
    const request = await captureUpload();

    expect(request?.timeout).toBeGreaterThan(REQUEST_TIMEOUT_MS);
  });

  it("reports the progress", async () => {
    const onProgress = jest.fn();
    const request = await captureUpload(onProgress);
    const event: AxiosProgressEvent = {
      progress: 0.4,
      loaded: 40,
      bytes: 40,
      lengthComputable: true,
    };

    request?.onUploadProgress?.(event);

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });
});
