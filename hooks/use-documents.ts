import { useMutation } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { DocumentKind } from "@/lib/api/generated";
import { uploadPhoto } from "@/lib/api/upload-photo";
import type { Photo } from "@/lib/photos";
import { useIsOnline } from "./use-is-online";
import { useServices } from "./use-runtime";
import { useSession } from "./use-session";

export function usePhotoSource({ uri, documentId }: Partial<Photo>): ImageSource {
  const { apiUrl } = useServices();
  const token = useSession((state) => state.session?.token);
  return useMemo(
    () =>
      uri
        ? { uri }
        : {
            uri: `${apiUrl}/documents/${documentId}`,
            headers: { Authorization: `Bearer ${token}` },
          },
    [uri, apiUrl, documentId, token],
  );
}

interface PhotoUploadOptions {
  kind: DocumentKind;
  uri: string | null;
  onUploaded(documentId: string): void;
}

export interface PhotoUpload {
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  retry(): void;
}

/** Uploads the file at `uri`. A change of `uri` aborts the upload, and a reconnection repeats it. */
export function usePhotoUpload({ kind, uri, onUploaded }: PhotoUploadOptions): PhotoUpload {
  const { imagePicker } = useServices();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  const handleUploaded = useEffectEvent(onUploaded);
  const { mutate, reset, error } = useMutation({
    async mutationFn({ fileUri, signal }: { fileUri: string; signal: AbortSignal }) {
      const file = await imagePicker.createFormDataPart(fileUri);
      return uploadPhoto({ kind, file, signal, onProgress: setProgress });
    },
  });

  useEffect(() => {
    if (uri === null) return undefined;
    const controller = new AbortController();
    mutate(
      { fileUri: uri, signal: controller.signal },
      { onSuccess: (documentId) => handleUploaded(documentId) },
    );
    return () => {
      reset();
      controller.abort();
      setProgress(0);
    };
  }, [uri, isOnline, retryCount, mutate, reset]);

  return { progress, error, retry: () => setRetryCount(retryCount + 1) };
}
