module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Keeps the Paper components that the app does not import out of the release bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
