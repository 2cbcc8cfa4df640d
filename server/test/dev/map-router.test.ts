import express from "express";
import supertest from "supertest";
import { beforeAll, describe, expect, it } from "vitest";
import { createMapRouter } from "../../dev/map-router";
import type { Coordinates } from "../../src/core/coordinates";
import { createRoad, importShapes } from "../support/geodata";
import { SAO_PAULO } from "../support/locations";
import { server } from "../support/test-server";

async function getMap({ lat, lng }: Coordinates, radiusDegrees: number) {
  const response = await supertest(express().use(createMapRouter(server.context.database)))
    .get("/dev/map")
    .query({
      west: lng - radiusDegrees,
      east: lng + radiusDegrees,
      south: lat - radiusDegrees,
      north: lat + radiusDegrees,
    })
    .expect(200);
  return response.body;
}

describe("GET /dev/map", () => {
  beforeAll(async () => {
    await importShapes([createRoad("0,0 0,1")]);
  });

  it("returns the bundled geography of a region", async () => {
    expect(await getMap(SAO_PAULO, 1)).toMatchObject({
      land: { type: "MultiPolygon" },
      boundaries: { type: "MultiLineString" },
      roads: expect.arrayContaining([expect.objectContaining({ level: "major" })]),
      labels: expect.arrayContaining([
        expect.objectContaining({ name: "São Paulo", kind: "city" }),
      ]),
    });
  });

  it("returns only the imported roads at street level", async () => {
    const { roads } = await getMap(SAO_PAULO, 0.02);

    expect(roads).toMatchObject([{ level: "minor" }]);
  });

  it("returns empty layers on the open sea", async () => {
    expect(await getMap({ lat: -30, lng: -30 }, 1)).toEqual({
      land: null,
      boundaries: null,
      roads: [],
      labels: [],
    });
  });
});
