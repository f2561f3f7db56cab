module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro handles import() itself; Jest does not.
  env: { test: { plugins: ['babel-plugin-dynamic-import-node'] } },
};
