const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Absolute, because Expo resolves `web.favicon` against the working directory.
const icon = path.join(__dirname, '..', exp.icon);

module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  backgroundColor: exp.backgroundColor,
  icon,
  platforms: [...exp.platforms, 'web'],
  web: { output: 'single', favicon: icon },
};
