const { name, slug, version, experiments, ios, android } = require('../../app.json').expo;

// Serves JavaScript to a development client, which is built from the repository root.
module.exports = {
  name,
  slug,
  version,
  experiments,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
