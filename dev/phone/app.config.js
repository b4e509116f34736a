const productionConfig = require('@laneworth/mobile/app.json').expo;

// Asset paths in app.json are relative to mobile/.
const config = JSON.parse(
  JSON.stringify(productionConfig).replaceAll('./assets/', '../../mobile/assets/'),
);

module.exports = {
  ...config,
  name: 'Laneworth Dev',
  scheme: `${config.scheme}-dev`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
