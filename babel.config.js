module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports of Paper's index, so that a bundle holds only the components in use.
  plugins: ['react-native-paper/babel'],
  // A screen test then loads and transforms only the modules that it uses.
  env: { test: { presets: [['babel-preset-expo', { lazyImports: true }]] } },
};
