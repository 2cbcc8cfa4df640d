import { createPendingApplicant } from "../support/applications";
import { createReportedJob } from "../support/reports";
import { createTestJob } from "../support/requests";
import { createTestDriver } from "../support/users";
import type { CallFactory } from "./calls";

const reason = "Documento ilegível";

function createRecordCallFactory(createRecord: () => Promise<{ id: string }>, body?: object) {
  return async () => ({ parameters: { id: (await createRecord()).id }, body });
}

async function createReport() {
  return (await createReportedJob()).report;
}

export const reviewCallFactories: Record<string, CallFactory> = {
  getApplication: createRecordCallFactory(createPendingApplicant),
  approveApplication: createRecordCallFactory(createPendingApplicant, { version: 1 }),
  rejectApplication: createRecordCallFactory(createPendingApplicant, { version: 1, reason }),
  getUserDetail: createRecordCallFactory(createTestDriver),
  suspendUser: createRecordCallFactory(createTestDriver, { reason }),
  reinstateUser: createRecordCallFactory(() => createTestDriver({ suspensionReason: reason }), {
    reason,
  }),
  closeJobAsReviewer: createRecordCallFactory(async () => (await createTestJob()).request, {
    reason,
  }),
  getReportDetail: createRecordCallFactory(createReport),
  resolveReport: createRecordCallFactory(createReport, {
    outcome: "user_suspended",
    note: reason,
    suspensionReason: reason,
  }),
  setStateCoverage: () => ({ parameters: { state: "DF" }, body: { isActive: true } }),
  setCityCoverage: () => ({ parameters: { ibgeCode: "2927408" }, body: { isActive: true } }),
};
