import { describe, expect, it } from "vitest";
import { parseCoordinates } from "../../src/geocoding/parse-coordinates";

describe("parseCoordinates", () => {
  it.each([
    "-23.5614, -46.6559",
    "-23.5614 -46.6559",
    "(-23.5614,-46.6559)",
    "-23,5614; -46,6559",
    "−23.5614, −46.6559",
    "23.5614° S, 46.6559° W",
    `23°33'41.0"S 46°39'21.2"O`,
    "geo:-23.5614,-46.6559",
    "https://maps.google.com/?q=-23.5614%2C-46.6559",
    "https://www.google.com/maps/@-23.5614,-46.6559,17z",
    "https://www.google.com/maps/place/MASP/@-23.1,-46.1,17z/data=!8m2!3d-23.5614!4d-46.6559",
    "https://maps.apple.com/?ll=-23.5614,-46.6559&q=Pin",
    "Estou aqui: https://waze.com/ul?ll=-23.5614,-46.6559&navigate=yes",
    "https://www.openstreetmap.org/#map=17/-23.5614/-46.6559",
  ])("reads %j", (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(-23.5614, 4),
      lng: expect.closeTo(-46.6559, 4),
    });
  });

  it.each(["-123.5, -46.6", "-23.5614", "25, 100", "km 23,5", "https://maps.example/%E0%A4%A"])(
    "finds none in %j",
    (text) => {
      expect(parseCoordinates(text)).toBeUndefined();
    },
  );
});
