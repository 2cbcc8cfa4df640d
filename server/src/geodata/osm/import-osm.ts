import { basename } from "node:path";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../../core/database/client";
import { coverageAreas } from "../../coverage/tables";
import { addresses, kmMarkers, places } from "../../geocoding/tables";
import { ArrayBuilder } from "../../routing/graph/typed-arrays";
import { osmImports, roads } from "../tables";
import { buildGazetteer } from "./build-gazetteer";
import { createFeatureTable, ElementWriter } from "./element-writer";
import { extractPointFeatures } from "./features";
import { NodeStore } from "./node-store";
import { type OsmElement, readBlocks } from "./read-elements";
import { findRoadProfile, isBlockingBarrier } from "./road-profile";

const PROGRESS_STEP_PERCENT = 10;

export type ReportProgress = (message: string) => void;

async function* readWithProgress(
  filePath: string,
  stepName: string,
  reportProgress: ReportProgress,
): AsyncGenerator<OsmElement[]> {
  let reportedPercent = 0;
  for await (const { elements, progress } of readBlocks(filePath)) {
    yield elements;
    const percent = Math.floor((progress * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > reportedPercent) reportProgress(`${stepName}: ${basename(filePath)} ${percent}%`);
    reportedPercent = percent;
  }
}

async function selectNodes(
  filePaths: string[],
  reportProgress: ReportProgress,
): Promise<NodeStore> {
  const roadNodeIds = new ArrayBuilder(Float64Array);
  const otherNodeIds = new ArrayBuilder(Float64Array);
  for (const filePath of filePaths) {
    const previousRoadNodeCount = roadNodeIds.length;
    for await (const elements of readWithProgress(filePath, "1/4 Reading ways", reportProgress)) {
      for (const { refs, tags } of elements.filter((element) => element.type === "way")) {
        if (findRoadProfile(tags)) refs.forEach((id) => roadNodeIds.push(id));
        else if (extractPointFeatures(tags).length > 0) refs.forEach((id) => otherNodeIds.push(id));
      }
    }
    if (roadNodeIds.length === previousRoadNodeCount) {
      throw new Error(`${filePath} contains no drivable road`);
    }
  }
  return new NodeStore(roadNodeIds.build(), otherNodeIds.build());
}

async function locateNodes(
  filePath: string,
  nodes: NodeStore,
  reportProgress: ReportProgress,
): Promise<void> {
  for await (const elements of readWithProgress(filePath, "2/4 Reading nodes", reportProgress)) {
    for (const { id, lat, lon, tags } of elements.filter((element) => element.type === "node")) {
      // A barrier gets no coordinates, so splitWay leaves a gap in its road.
      if (!isBlockingBarrier(tags)) nodes.setCoordinates(id, { lat, lng: lon });
    }
  }
}

async function writeElements(
  filePath: string,
  writer: ElementWriter,
  reportProgress: ReportProgress,
): Promise<void> {
  for await (const elements of readWithProgress(filePath, "3/4 Writing roads", reportProgress)) {
    for (const element of elements) {
      if (element.type === "node" || element.type === "way") writer.addElement(element);
    }
    await writer.flushRows();
  }
}

async function assertRoadsInBrazil(transaction: Database, filePaths: string[]): Promise<void> {
  const { rowCount } = await transaction.execute(
    sql`select from ${coverageAreas} join ${roads} on ST_Intersects(polygon, line) limit 1`,
  );
  if (rowCount === 0) throw new Error(`No road of ${filePaths.join(", ")} lies in Brazil`);
}

/**
 * Replaces all OpenStreetMap data with the content of `filePaths`. It streams each file three times,
 * so that it holds the coordinates of only the nodes that it needs.
 */
export async function importOsm(
  transaction: Database,
  filePaths: string[],
  reportProgress: ReportProgress,
): Promise<void> {
  const nodes = await selectNodes(filePaths, reportProgress);
  for (const filePath of filePaths) await locateNodes(filePath, nodes, reportProgress);

  await transaction.delete(roads);
  await createFeatureTable(transaction);
  const writer = new ElementWriter(transaction, nodes);
  for (const filePath of filePaths) await writeElements(filePath, writer, reportProgress);
  await assertRoadsInBrazil(transaction, filePaths);

  reportProgress("4/4 Indexing streets and addresses");
  await buildGazetteer(transaction);
  await transaction
    .insert(osmImports)
    .values({ fileNames: filePaths.map((path) => basename(path)) });

  reportProgress(`Road sections: ${await transaction.$count(roads)}`);
  reportProgress(`Places: ${await transaction.$count(places, eq(places.isImported, true))}`);
  reportProgress(`Addresses: ${await transaction.$count(addresses)}`);
  reportProgress(`Km markers: ${await transaction.$count(kmMarkers)}`);
}
