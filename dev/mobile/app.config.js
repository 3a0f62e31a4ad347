const { expo } = require('../../mobile/app.json');

// Asset paths in app.json are relative to mobile/.
const config = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../mobile/assets/'));

module.exports = {
  ...config,
  name: `${config.name} (sandbox)`,
  // The routes are in mobile/app, so this project has no route types to generate.
  experiments: { ...config.experiments, typedRoutes: false },
};
