const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  orientation: exp.orientation,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
