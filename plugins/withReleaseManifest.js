const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/**
 * Removes permissions from Android release builds only. `android.blockedPermissions` applies to every build
 * type, and a debug build needs INTERNET to reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ removedPermissions: string[] }>}
 */
function withReleaseManifest(config, { removedPermissions }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          'uses-permission': removedPermissions.map((name) => ({
            $: { 'android:name': name, 'tools:node': 'remove' },
          })),
        },
      });
      return modConfig;
    },
  ]);
}

module.exports = withReleaseManifest;
