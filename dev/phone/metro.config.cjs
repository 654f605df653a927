const { mergeConfig } = require('@react-native/metro-config');
const config = require('../../metro.config');

// A debug build requests `index.bundle`. Under `npm run dev` its entry point is the one beside this file.
module.exports = mergeConfig(config, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^((?:https?:\/\/[^/]+)?)\/index\./, '$1/dev/phone/index.'),
  },
});
