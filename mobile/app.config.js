const path = require('node:path');

const { withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total limit on Android, where the default 6 MB fills with history. */
function withLargerStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
    return gradleConfig;
  });
}

/** Asset paths are relative to `projectRoot`, because the dev project shares this file. */
module.exports = ({ projectRoot }) => {
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));

  return withLargerStorage({
    name: 'PennyLoupe',
    slug: 'pennyloupe',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: 'app.pennyloupe' },
    android: {
      package: 'app.pennyloupe',
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      'expo-background-task',
      'expo-localization',
      'expo-notifications',
      ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ],
  });
};
