const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Declares each permission in `maxSdkVersions` only up to its API level, overriding the limits of
 * library manifests. app.json limits SCHEDULE_EXACT_ALARM, which USE_EXACT_ALARM replaces from
 * API 33, and WRITE_EXTERNAL_STORAGE, which the camera needs only up to API 28.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<Record<string, number>>}
 */
module.exports = function withPermissionSdkLimits(config, maxSdkVersions) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !(permission.$['android:name'] in maxSdkVersions),
    );
    const limitedPermissions = Object.entries(maxSdkVersions).map(([name, maxSdkVersion]) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': String(maxSdkVersion),
        'tools:replace': 'android:maxSdkVersion',
      },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...limitedPermissions];
    return modConfig;
  });
};
