import { onlineManager } from "@tanstack/react-query";
import { AxiosError } from "axios";
import { synchronizeServerClock } from "@/lib/server-clock";
import type { Services } from "@/lib/services/services";
import type { SessionStore } from "@/lib/session/session-store";
import { getErrorCode } from "./errors";
import { client } from "./generated/client.gen";

export const REQUEST_TIMEOUT_MS = 10_000;

/** Returns the function that removes the interceptors. */
export function configureApiClient(
  { apiUrl, storage }: Services,
  sessionStore: SessionStore,
): () => void {
  const getToken = (): string | undefined => sessionStore.getState().session?.token;
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });

  const { request, response } = client.instance.interceptors;
  const requestInterceptorId = request.use((config) => {
    if (!onlineManager.isOnline()) {
      throw new AxiosError("The device is offline", AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  const responseInterceptorId = response.use(
    (result) => {
      const serverTime = result.headers["x-server-time"];
      if (serverTime) void synchronizeServerClock(storage, serverTime);
      return result;
    },
    (error: AxiosError) => {
      // A late response to an earlier session must not end the current one.
      const isCurrentSession = error.config?.headers.Authorization === `Bearer ${getToken()}`;
      if (isCurrentSession && getErrorCode(error) === "unauthenticated") {
        void sessionStore.getState().endSession("expired");
      }
      throw error;
    },
  );

  return () => {
    request.eject(requestInterceptorId);
    response.eject(responseInterceptorId);
  };
}
