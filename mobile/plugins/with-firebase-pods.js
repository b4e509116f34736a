const { withPodfile } = require('expo/config-plugins');

const DISABLE_SPM_STATEMENT = '$RNFirebaseDisableSPM = true';

/**
 * Installs Firebase with CocoaPods. ML Kit shares Google libraries with it, and Swift Package Manager
 * would link a second copy of them. Firebase's own plugin has this option, but fails in a build
 * without Firebase configuration files.
 */
module.exports = function withFirebasePods(config) {
  return withPodfile(config, (podfileConfig) => {
    const podfile = podfileConfig.modResults;
    if (!podfile.contents.includes(DISABLE_SPM_STATEMENT))
      podfile.contents = `${DISABLE_SPM_STATEMENT}\n${podfile.contents}`;
    return podfileConfig;
  });
};
