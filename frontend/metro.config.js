const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const common = path.resolve(__dirname, '../common');

config.watchFolders.push(common);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace(/^#common/, common), platform);

module.exports = config;
