import { createTestJob } from "./requests";

/** A job with a share link. `pagePath` is the link without its origin. */
export async function createSharedJob(jobOptions?: Parameters<typeof createTestJob>[0]) {
  const job = await createTestJob(jobOptions);
  const sharePath = `/requests/${job.request.id}/share`;
  const { url } = (await job.driver.post(sharePath).expect(201)).body;
  return { ...job, url, sharePath, pagePath: new URL(url).pathname };
}
