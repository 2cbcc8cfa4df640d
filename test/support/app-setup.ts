import type { DeviceState } from "@/dev/fakes/fake-device";
import type { User } from "@/lib/api/generated";
import type { Destination } from "@/lib/navigation/navigation";
import { DEFAULT_ACTIVITY_STUBS } from "@/test/fixtures/activity";
import { DEFAULT_JOB_STUBS } from "@/test/fixtures/jobs";
import { DEFAULT_PROFILE_STUBS } from "@/test/fixtures/profile";
import { DEFAULT_REQUEST_STUBS } from "@/test/fixtures/request";
import { DEFAULT_REVIEWER_STUBS } from "@/test/fixtures/reviewer";
import { type ApiStubs, FakeApi } from "./fake-api";

/** The state in which a screen test or a screenshot starts the app. */
export interface AppSetup {
  /** The signed-in user; without one the app starts at sign-in. */
  user?: User;
  api?: ApiStubs;
  device?: Partial<DeviceState>;
  /** The screen to open after the start. */
  open?: Destination;
}

export function createFakeApi({ user, api }: AppSetup) {
  return new FakeApi({
    "GET /me": user ?? null,
    "PUT /me/locale": user ?? null,
    "PUT /me/push-token": null,
    ...DEFAULT_REQUEST_STUBS,
    ...DEFAULT_ACTIVITY_STUBS,
    ...DEFAULT_JOB_STUBS,
    ...DEFAULT_PROFILE_STUBS,
    ...DEFAULT_REVIEWER_STUBS,
    ...api,
  });
}
