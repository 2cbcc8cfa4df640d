import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateStraightLineKm } from "../../src/core/coordinates";
import { snapToGrid } from "../../src/requests/locations";
import { moveNorth } from "../support/locations";

const positionInBrazil = fc.record({
  lat: fc.double({ min: -34, max: 6, noNaN: true }),
  lng: fc.double({ min: -74, max: -34, noNaN: true }),
});

describe("snapToGrid", () => {
  it("moves a position by at most half the diagonal of a 500 m cell", () => {
    fc.assert(
      fc.property(positionInBrazil, (position) => {
        expect(calculateStraightLineKm(position, snapToGrid(position))).toBeLessThan(0.354);
      }),
    );
  });

  it("gives all positions of a cell the same point", () => {
    fc.assert(
      fc.property(
        positionInBrazil,
        fc.double({ min: -0.24, max: 0.24, noNaN: true }),
        (position, offsetKm) => {
          const center = snapToGrid(position);
          expect(snapToGrid(moveNorth(center, offsetKm))).toEqual(center);
        },
      ),
    );
  });
});
