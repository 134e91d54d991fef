const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const DATABASE_SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };
const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

/**
 * Raises AsyncStorage's 6 MB limit on Android. A save briefly holds two 20 MB ledgers.
 * @type {ConfigPlugin}
 */
function withDatabaseSize(config) {
  return withGradleProperties(config, (mod) => {
    const otherProperties = mod.modResults.filter(({ key }) => key !== DATABASE_SIZE_PROPERTY.key);
    mod.modResults = [...otherProperties, DATABASE_SIZE_PROPERTY];
    return mod;
  });
}

/** @returns {string} */
function buildExtractionRules() {
  const exclusions = BACKUP_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`);
  const sections = ['cloud-backup', 'device-transfer'].flatMap((tag) => [
    `  <${tag}>`,
    ...exclusions,
    `  </${tag}>`,
  ]);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...sections,
    '</data-extraction-rules>',
  ].join('\n');
}

/**
 * From Android 12, `allowBackup: false` alone does not stop a device-to-device transfer.
 * @type {ConfigPlugin}
 */
function withExtractionRules(config) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    (mod) => {
      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(outputDirectory, { recursive: true });
      fs.writeFileSync(
        path.join(outputDirectory, 'data_extraction_rules.xml'),
        buildExtractionRules(),
      );
      return mod;
    },
  ]);
}

/**
 * expo-notifications enables remote push. Reminders are local, so nothing may register for it.
 * @type {ConfigPlugin}
 */
function withoutRemotePush(config) {
  const configWithEntitlements = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(configWithEntitlements, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return mod;
  });
}

/** @type {ConfigPlugin} */
module.exports = function withLocalOnlyStorage(config) {
  return withPlugins(config, [withDatabaseSize, withExtractionRules, withoutRemotePush]);
};
