const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const certificateHosts = require('../constants/certificateAuthorityHosts.json');

const domainElements = certificateHosts.map((host) => `    <domain includeSubdomains="true">${host}</domain>`);
const RELEASE_RULES = `<base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
${domainElements.join('\n')}
  </domain-config>`;
// A debug build loads its bundle from Metro over HTTP.
const DEBUG_RULES = '<base-config cleartextTrafficPermitted="true" />';
const RULES_BY_SOURCE_SET = { main: RELEASE_RULES, debug: DEBUG_RULES, debugOptimized: DEBUG_RULES };

function withAndroidRules(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [sourceSet, rules] of Object.entries(RULES_BY_SOURCE_SET)) {
        const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(outputDirectory, { recursive: true });
        await writeFile(
          path.join(outputDirectory, 'network_security_config.xml'),
          `<network-security-config>\n  ${rules}\n</network-security-config>\n`,
        );
      }
      return modConfig;
    },
  ]);
}

function withAndroidReference(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return modConfig;
  });
}

function withIosExceptions(config) {
  return withInfoPlist(config, (modConfig) => {
    const exception = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries(certificateHosts.map((host) => [host, exception])),
    };
    return modConfig;
  });
}

/** Allows plain HTTP to the certificate authorities only. They serve certificates and time stamps, both signed. */
module.exports = function withCertificateHosts(config) {
  return withPlugins(config, [withAndroidRules, withAndroidReference, withIosExceptions]);
};
