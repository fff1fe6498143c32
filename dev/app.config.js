const rootConfig = require('../app.config');

// Asset paths are relative to the project root, which here is dev/.
module.exports = {
  ...rootConfig,
  icon: '../assets/icon.png',
  web: { ...rootConfig.web, favicon: '../assets/favicon.png' },
};
