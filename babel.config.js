module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports to per-component paths, which keeps unused components out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
