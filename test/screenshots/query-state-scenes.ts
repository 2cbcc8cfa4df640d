import { createErrorReply, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene } from "./scene";

/** Returns `scene` as a main flow, and in the loading, error and offline states of `route`. */
export function createQueryStateScenes(route: string, scene: Scene): Scene[] {
  const { name, api } = scene;
  return [
    { ...scene, isMainFlow: true },
    { ...scene, name: `${name}-loading`, api: { ...api, [route]: NO_RESPONSE } },
    {
      ...scene,
      name: `${name}-error`,
      api: { ...api, [route]: createErrorReply("internal_error") },
    },
    { ...scene, name: `${name}-offline`, prepare: goOffline },
  ];
}
