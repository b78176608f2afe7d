// Metro's inline requires leave out default imports, so without this every screen would be evaluated at start-up.
const lazyImports = {
  test: (file) => !!file && !file.includes("node_modules"),
  plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
};

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Jest cannot run import().
  ...(api.env("test") ? { plugins: ["@babel/plugin-transform-dynamic-import"] } : { overrides: [lazyImports] }),
});
