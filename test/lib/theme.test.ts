import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import { colorsByScheme, fixedColors, gradients, tintAlphaByScheme } from "@/theme.config";

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  "onSurface",
  "onSurfaceVariant",
  "primaryText",
  "info",
  "success",
  "warning",
  "error",
  "tertiary",
] as const;

function blendColors(translucentColor: string, backgroundColor: string) {
  const top = colord(translucentColor).toRgb();
  const bottom = colord(backgroundColor).toRgb();
  const [r, g, b] = (["r", "g", "b"] as const).map(
    (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a),
  );
  return colord({ r, g, b }).toHex();
}

describe.each(["dark", "light"] as const)("%s scheme", (scheme) => {
  const colors = colorsByScheme[scheme];

  it.each(TEXT_COLORS)("keeps %s text readable on every surface and on its own tint", (name) => {
    const tint = colors[name] + tintAlphaByScheme[scheme];
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.surfaceVariant,
      blendColors(tint, colors.surface),
      blendColors(tint, colors.background),
    ];

    const contrasts = backgrounds.map((background) => colord(colors[name]).contrast(background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it("keeps a button's label readable on the orange", () => {
    expect(colord(colors.onPrimary).contrast(colors.primary)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(gradients.earnings)("keeps white text readable on the earnings colour %s", (background) => {
  expect(colord(fixedColors.white).contrast(background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
