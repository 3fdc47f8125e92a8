module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports of Paper's index, so that the release bundle holds only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
