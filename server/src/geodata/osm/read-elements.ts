import { open } from "node:fs/promises";
import { finished } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";

export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: "node";
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: "way";
  id: number;
  refs: number[];
  tags?: Tags;
}

/** The file header has no type. */
export type OsmElement = OsmNode | OsmWay | { type?: "relation" };

export interface OsmBlock {
  elements: OsmElement[];
  /** The share of the file that has been read, from 0 to 1. */
  progress: number;
}

/** Streams the blocks of an .osm.pbf file. */
export async function* readBlocks(filePath: string): AsyncGenerator<OsmBlock> {
  const file = await open(filePath);
  const { size } = await file.stat();
  const input = file.createReadStream();
  const parser = new OSMTransform();
  try {
    // On bad input the parser throws from write(), which under pipe() would be an uncaught exception.
    for await (const chunk of input) {
      parser.write(chunk);
      for (let elements = parser.read(); elements !== null; elements = parser.read()) {
        yield { elements, progress: input.bytesRead / size };
      }
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new Error(`${filePath} is truncated or is not an OpenStreetMap PBF file`, {
      cause: error,
    });
  }
}
