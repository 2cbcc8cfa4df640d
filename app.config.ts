import type { ExpoConfig } from "expo/config";

// Expo loads this file without its imports, so these repeat theme.config.ts.
const PRIMARY_COLOR = "#FF6A00";
const DARK_BACKGROUND_COLOR = "#111315";
const LIGHT_BACKGROUND_COLOR = "#FAFAFA";

const APPLICATION_ID = "br.com.pisca.app";

const PORTUGUESE_PERMISSION_TEXTS = {
  NSLocationWhenInUseUsageDescription:
    "O Pisca usa sua localização para achar socorro por perto e, se você é profissional, para receber pedidos e mostrar sua chegada.",
  NSCameraUsageDescription:
    "O Pisca usa a câmera para fotografar documentos, o veículo e problemas em um serviço.",
  NSPhotoLibraryUsageDescription: "O Pisca envia apenas as fotos que você escolher.",
};

const ENGLISH_PERMISSION_TEXTS: typeof PORTUGUESE_PERMISSION_TEXTS = {
  NSLocationWhenInUseUsageDescription:
    "Pisca uses your location to find help nearby and, if you are a professional, to get requests and show your arrival.",
  NSCameraUsageDescription:
    "Pisca uses the camera to photograph documents, the vehicle and problems with a job.",
  NSPhotoLibraryUsageDescription: "Pisca sends only the photos you choose.",
};

const config: ExpoConfig = {
  name: "Pisca",
  slug: "pisca",
  scheme: "pisca",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: PRIMARY_COLOR,
  locales: { "pt-BR": { ios: PORTUGUESE_PERMISSION_TEXTS }, en: { ios: ENGLISH_PERMISSION_TEXTS } },
  extra: { apiUrl: process.env.API_URL?.replace(/\/$/, ""), apiPort: process.env.PORT ?? "3000" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "pt-BR", CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    // expo-task-manager delivers each position through a persisted job, which needs the second one.
    permissions: ["android.permission.VIBRATE", "android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "expo-asset",
    "expo-font",
    "expo-image",
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: PORTUGUESE_PERMISSION_TEXTS.NSCameraUsageDescription,
        photosPermission: PORTUGUESE_PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          PORTUGUESE_PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR, defaultChannel: "jobs" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};

export default config;
