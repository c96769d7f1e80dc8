const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds the `notification_icon` drawable that platform/notifier.ts names. Notifee has no config plugin. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(outputDirectory, 'notification_icon.png'),
      );
      return modConfig;
    },
  ]);
};
