const path = require('node:path');

/** CommonJS, because metro.config.js reads it too. */
exports.DATASET_PATH = path.resolve(__dirname, '../../assets/generated/reference.dat');

exports.MISSING_DATASET_MESSAGE =
  'The reference dataset assets/generated/reference.dat is missing. Run `npm run reference:build`.';
