import { sql } from "drizzle-orm";
import type { Coordinates } from "../../core/coordinates";
import type { Database } from "../../core/database/client";
import { getNameKey } from "../../geocoding/search-terms";
import { extractHighwayReferences } from "../highway-reference";
import { roads } from "../tables";
import { extractPointFeatures, extractRoadFeatures, type Feature } from "./features";
import type { NodeStore } from "./node-store";
import type { OsmNode, OsmWay } from "./read-elements";
import { findRoadProfile, type RoadProfile } from "./road-profile";
import { splitWay } from "./split-way";

type ShapeType = "LINESTRING" | "MULTIPOINT";

function formatShape(type: ShapeType, points: Coordinates[]): string {
  return `SRID=4326;${type}(${points.map(({ lat, lng }) => `${lng} ${lat}`).join(",")})`;
}

/** Creates the temporary table osm_features, from which buildGazetteer reads. */
export async function createFeatureTable(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    create temporary table osm_features (
      kind text, name text, "nameKey" text, "houseNumber" int, postcode text, km real, shape geometry
    ) on commit drop`);
}

/** Buffers elements as rows of the tables roads and osm_features. */
export class ElementWriter {
  private readonly roadRows: (typeof roads.$inferInsert)[] = [];
  private readonly featureRows: (Feature & { nameKey: string; shape: string })[] = [];
  // Neighbouring extracts both contain the elements along their common border.
  private readonly writtenIds = { node: new Set<number>(), way: new Set<number>() };

  constructor(
    private readonly transaction: Database,
    private readonly nodes: NodeStore,
  ) {}

  addElement(element: OsmNode | OsmWay): void {
    const profile = element.type === "way" ? findRoadProfile(element.tags) : undefined;
    const features = extractPointFeatures(element.tags);
    const writtenIds = this.writtenIds[element.type];
    if ((!profile && features.length === 0) || writtenIds.has(element.id)) return;
    writtenIds.add(element.id);

    if (element.type === "way" && profile) this.addRoad(element, profile);
    else this.addFeatures(features, "MULTIPOINT", this.listPoints(element));
  }

  async flushRows(): Promise<void> {
    await this.transaction.execute(sql`
      insert into ${roads} (name, reference, level, speed_kmh, is_one_way, source_node_id, target_node_id, line)
      select * from json_to_recordset(${JSON.stringify(this.roadRows.splice(0))}) as road(
        name text, reference text, level road_level, "speedKmh" real, "isOneWay" boolean,
        "sourceNodeId" bigint, "targetNodeId" bigint, line geometry)`);
    await this.transaction.execute(sql`
      insert into osm_features
      select * from json_populate_recordset(null::osm_features, ${JSON.stringify(this.featureRows.splice(0))})`);
  }

  private addRoad({ refs, tags = {} }: OsmWay, { direction, ...roadClass }: RoadProfile): void {
    const sections = splitWay(direction === "backward" ? refs.toReversed() : refs, this.nodes);
    const [reference] = extractHighwayReferences(tags.ref ?? "");
    const road = { ...roadClass, name: tags.name, reference, isOneWay: direction !== "both" };
    for (const { line, ...ends } of sections) {
      this.roadRows.push({ ...road, ...ends, line: formatShape("LINESTRING", line) });
    }
    this.addFeatures(
      extractRoadFeatures(tags),
      "LINESTRING",
      sections.flatMap(({ line }) => line),
    );
  }

  private addFeatures(features: Feature[], type: ShapeType, points: Coordinates[]): void {
    if (points.length === 0) return;
    for (const feature of features) {
      const nameKey = getNameKey(feature.name ?? "");
      this.featureRows.push({ ...feature, nameKey, shape: formatShape(type, points) });
    }
  }

  private listPoints(element: OsmNode | OsmWay): Coordinates[] {
    if (element.type === "node") return [{ lat: element.lat, lng: element.lon }];
    return element.refs.flatMap((id) => this.nodes.findCoordinates(id) ?? []);
  }
}
