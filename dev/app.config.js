const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = require('../app.json').expo;

// Native settings and assets are compiled into the development build from the root app.json. This root only serves
// JavaScript, so it repeats the identity that the build matches and no path that is relative to the repository root.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single' },
};
