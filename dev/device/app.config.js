const { name, slug, version, orientation, userInterfaceStyle, experiments, ios, android } =
  require('../../app.json').expo;

// Serves JavaScript to a development client, which is built from the repository root.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
