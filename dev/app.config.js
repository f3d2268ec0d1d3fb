// The slug and scheme match the root config, so that the development build can open this project.
module.exports = {
  name: 'Aurora Alert',
  slug: 'aurora-alert',
  scheme: 'aurora-alert',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
};
