/** Only a development build needs INTERNET, to reach the dev server. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'production') return config;
  const blockedPermissions = [...config.android.blockedPermissions, ...NETWORK_PERMISSIONS];
  return { ...config, android: { ...config.android, blockedPermissions } };
};
