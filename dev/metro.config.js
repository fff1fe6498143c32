const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const projectRoot = path.dirname(module.filename);
const config = getDefaultConfig(projectRoot);
config.watchFolders = [path.dirname(projectRoot)];

module.exports = config;
