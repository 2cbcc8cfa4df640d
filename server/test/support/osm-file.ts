// Writes the subset of https://wiki.openstreetmap.org/wiki/PBF_Format that the fixtures need.
import { deflateSync } from "node:zlib";
import Pbf from "pbf";
import type { Coordinates } from "../../src/core/coordinates";

/** A node if it has one point, otherwise a way. Equal points are the same node. */
export interface OsmShape {
  points: Coordinates[];
  tags: Record<string, string>;
}

function encodeMessage(writeFields: (message: Pbf) => void) {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeFileBlock(type: string, content: Uint8Array) {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

export function encodeOsmFile(shapes: OsmShape[]) {
  const strings = ["", ...new Set(shapes.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const points = shapes.flatMap((shape) => shape.points);
  const getNodeId = (point?: Coordinates) =>
    1 + points.findIndex(({ lat, lng }) => lat === point?.lat && lng === point.lng);

  function writeTags(message: Pbf, tags: OsmShape["tags"] = {}) {
    const getStringIndex = (text: string) => strings.indexOf(text);
    message.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    message.writePackedVarint(3, Object.values(tags).map(getStringIndex));
  }

  const nodes = points
    .filter((point, index) => getNodeId(point) === index + 1)
    .map((point) =>
      encodeMessage((message) => {
        const id = getNodeId(point);
        const node = shapes.find(
          (shape) => shape.points.length === 1 && getNodeId(shape.points[0]) === id,
        );
        message.writeSVarintField(1, id);
        writeTags(message, node?.tags);
        message.writeSVarintField(8, Math.round(point.lat * 1e7));
        message.writeSVarintField(9, Math.round(point.lng * 1e7));
      }),
    );
  const ways = shapes
    .filter((shape) => shape.points.length > 1)
    .map((way, wayIndex) =>
      encodeMessage((message) => {
        const idDeltas = way.points
          .map(getNodeId)
          .map((id, index, ids) => id - (ids[index - 1] ?? 0));
        message.writeVarintField(1, wayIndex + 1);
        writeTags(message, way.tags);
        message.writePackedSVarint(8, idDeltas);
      }),
    );

  const stringTable = encodeMessage((table) =>
    strings.forEach((text) => table.writeStringField(1, text)),
  );
  const nodeGroup = encodeMessage((group) =>
    nodes.forEach((node) => group.writeBytesField(1, node)),
  );
  const wayGroup = encodeMessage((group) => ways.forEach((way) => group.writeBytesField(3, way)));
  const data = encodeMessage((block) => {
    block.writeBytesField(1, stringTable);
    block.writeBytesField(2, nodeGroup);
    block.writeBytesField(2, wayGroup);
  });
  const header = encodeMessage((block) => block.writeStringField(4, "OsmSchema-V0.6"));
  return Buffer.concat([encodeFileBlock("OSMHeader", header), encodeFileBlock("OSMData", data)]);
}
