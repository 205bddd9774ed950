const { join } = require('node:path');

module.exports = {
  ...require('../../metro.config'),
  projectRoot: join(__dirname, '../..'),
  transformerPath: require.resolve('./sharedTransformer'),
};
