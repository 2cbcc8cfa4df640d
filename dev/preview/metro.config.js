const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const rootDirectory = join(__dirname, "../..");

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [rootDirectory] },
  {
    input: join(rootDirectory, "global.css"),
    configPath: join(rootDirectory, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
