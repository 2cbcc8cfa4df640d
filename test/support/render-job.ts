import { TAP_LOCK_MS } from "@/hooks/use-tap-lock";
import type { ClientEvents, IncomingRequest, Job } from "@/lib/api/generated";
import type { StatusChange } from "@/lib/jobs/job-status";
import { createJob, createJobStubs, createOnlineStubs } from "@/test/fixtures/jobs";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { press } from "./actions";
import { advanceTime, renderApp, settle } from "./render-app";

type RenderOptions = Parameters<typeof renderApp>[0];

export async function renderProfessional(options: RenderOptions = {}) {
  const app = await renderApp({ user: PROFESSIONAL, ...options });
  await settle();
  return {
    ...app,
    listSentPayloads: (name: keyof ClientEvents) =>
      app.realtime.sentEvents.filter((event) => event.name === name).map(({ payload }) => payload),
  };
}

/** Starts the app online, with `requests` waiting on the server. */
export function renderRequests(...requests: IncomingRequest[]) {
  return renderProfessional({ api: createOnlineStubs(...requests) });
}

/** Starts the app on `job`, with a server that applies each status change that it receives. */
export async function renderJob(job: Job, options: RenderOptions = {}) {
  const app = await renderProfessional({
    ...options,
    api: { ...createJobStubs(job), ...options.api },
  });
  app.realtime.acknowledge = async (name, payload) => {
    // The fake client does not tie the payload's type to the event's name.
    if (name === "job:status") {
      app.api.stub(createJobStubs(createJob((payload as StatusChange).status)));
    }
    return { error: null };
  };
  return app;
}

/** Presses each button in turn, after the tap lock that it starts with. */
export async function pressAfterTapLock(...names: string[]) {
  for (const name of names) {
    await advanceTime(TAP_LOCK_MS);
    await press(name);
    await settle();
  }
}

export async function completeJob(paymentMethod: string) {
  await pressAfterTapLock("Completed");
  await press(paymentMethod, "radio");
  await press("Confirm payment received");
  await settle();
}
