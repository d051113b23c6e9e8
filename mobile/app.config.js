const path = require('node:path');

const { withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

/** The `background` and `highlight` tokens of src/theme/tokens.ts, which Node cannot require. */
const LIGHT_BACKGROUND = '#f5f7fa';
const DARK_BACKGROUND = '#080a0f';
const HIGHLIGHT = '#435dd5';

const PHOTOS_PERMISSION_BY_LANGUAGE = {
  en: 'PennyLoupe reads only the chart screenshot that you choose to analyse.',
  'zh-Hans': 'PennyLoupe 只会读取你选择用于分析的图表截图。',
  'zh-Hant': 'PennyLoupe 只會讀取你選來分析的線圖截圖。',
  ja: 'PennyLoupeは、分析用に選んだチャートのスクリーンショットだけを読み込みます。',
};

const LOCALES = Object.fromEntries(
  Object.entries(PHOTOS_PERMISSION_BY_LANGUAGE).map(([language, text]) => [
    language,
    { ios: { NSPhotoLibraryUsageDescription: text } },
  ]),
);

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
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: LOCALES,
    ios: { bundleIdentifier: 'app.pennyloupe' },
    android: {
      package: 'app.pennyloupe',
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: DARK_BACKGROUND,
      },
      allowBackup: false,
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-background-task',
      ['expo-localization', { supportsRTL: false }],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: HIGHLIGHT }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('mark.png'),
          imageWidth: 140,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: getAssetPath('mark.png'), backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PHOTOS_PERMISSION_BY_LANGUAGE.en,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
    ],
  });
};
