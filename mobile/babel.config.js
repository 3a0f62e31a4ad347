module.exports = {
  // zustand/middleware reads import.meta, which is a syntax error in Metro's script bundles.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
