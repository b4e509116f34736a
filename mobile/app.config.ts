import type { ConfigContext, ExpoConfig } from 'expo/config';

type Config = Partial<ExpoConfig>;

/** Firebase's config plugins fail without their files, so they are added only with them. */
function addCrashlytics(config: Config): Config {
  const androidFile = process.env.GOOGLE_SERVICES_JSON;
  const iosFile = process.env.GOOGLE_SERVICES_PLIST;
  if (!androidFile && !iosFile) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: androidFile },
    ios: { ...config.ios, googleServicesFile: iosFile },
    plugins: [
      ...(config.plugins ?? []),
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ],
  };
}

/** Adds the settings of one build to app.json. */
export default function createConfig({ config }: ConfigContext): Config {
  const apiUrl = process.env.LANEWORTH_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error("LANEWORTH_API_URL must be the server's https:// URL; see docs/app-builds.md");
  }
  return addCrashlytics({ ...config, extra: { ...config.extra, apiUrl } });
}
