import { MINUTE_MS } from "@/constants/time";
import { type DocumentKind, uploadDocument } from "./generated";

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

interface UploadOptions {
  kind: DocumentKind;
  file: Blob;
  signal: AbortSignal;
  /** `progress` goes from 0 to 1. */
  onProgress(progress: number): void;
}

/** Resolves with the id of the new document. */
export async function uploadPhoto({
  kind,
  file,
  signal,
  onProgress,
}: UploadOptions): Promise<string> {
  const formData = new FormData();
  formData.append("kind", kind);
  formData.append("file", file);

  const { data } = await uploadDocument({
    body: { kind, file },
    // The generated serializer would turn React Native's { uri, name, type } part into JSON text.
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.id;
}
