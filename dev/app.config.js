const { expo } = require('../app.json');

// Config plugins and launcher icons apply only to native builds of the app.
const { plugins, android, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  web: { bundler: 'metro', output: 'single' },
};
