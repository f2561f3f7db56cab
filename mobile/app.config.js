// iOS lets an app use a site's passkeys only if the build names that site.
module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  const associatedDomains = server?.startsWith('https://')
    ? [`webcredentials:${new URL(server).hostname}`]
    : [];
  return { ...config, ios: { ...config.ios, associatedDomains } };
};
