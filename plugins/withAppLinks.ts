import type { ConfigPlugin } from 'expo/config-plugins';

function parseHttpsOrigin(shareUrl: string): URL {
  const url = URL.canParse(shareUrl) ? new URL(shareUrl) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `EXPO_PUBLIC_SHARE_URL must be an HTTPS origin without a path, such as "https://share.example.com", received "${shareUrl}"`,
    );
  }
  return url;
}

/** Opens `<shareUrl>/w/<code>` in the app. Without `shareUrl`, the app claims no links. */
const withAppLinks: ConfigPlugin<{ shareUrl?: string }> = (config, { shareUrl }) => {
  if (!shareUrl) return config;
  const { host, hostname, port } = parseHttpsOrigin(shareUrl);
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: hostname, pathPrefix: '/w/', ...(port && { port }) },
        },
      ],
    },
  };
};

export default withAppLinks;
