const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = process.env.FAREFOLD_SERVER_URL ?? '';

function assertHttpsServerUrl() {
  if (!/^https:\/\/\S+$/.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new Error(
      `A release bundle requires an https:// URL in FAREFOLD_SERVER_URL, but its value is "${serverUrl}"`,
    );
  }
}

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/\W/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines FAREFOLD_SERVER_URL, which Metro's cache key would otherwise ignore.
  cacheVersion: serverUrl,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...['server', 'dev/output'].map(createDirectoryPattern),
    ],
  },
  transformer: {
    // Metro calls this once per bundle, so the check covers Gradle, Xcode and the CLI.
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertHttpsServerUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
};

module.exports = mergeConfig(defaultConfig, config);
