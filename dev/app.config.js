const { require: requireTypeScript } = require('tsx/cjs/api');

const { default: config } = requireTypeScript('../app.config.ts', module.filename);

module.exports = { ...config, platforms: ['ios', 'android', 'web'] };
