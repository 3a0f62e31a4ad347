const { expo } = require('../../mobile/app.json');

// Asset and plugin paths in app.json are relative to mobile/.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../mobile/'));

module.exports = {
  ...config,
  name: `${config.name} (sandbox)`,
  // The routes are in mobile/app, so this project has no route types to generate.
  experiments: { ...config.experiments, typedRoutes: false },
};
