/** A server's addresses, as seen from one request. */
export interface Site {
  /** The base of REST addresses. */
  api: string;
  web: string;
  avatars: string;
  /** The request's path within the API, or null when it lies outside. */
  path: string | null;
}

/** One world answers as github.com, GHE.com or Enterprise Server, by the host that was asked. */
export function siteOf({ hostname, origin, pathname }: URL): Site {
  if (hostname === 'api.github.com') {
    const avatars = 'https://avatars.githubusercontent.com';
    return { api: origin, web: 'https://github.com', avatars, path: pathname };
  }
  if (/^api\.[^.]+\.ghe\.com$/.test(hostname)) {
    const web = origin.replace('//api.', '//');
    return { api: origin, web, avatars: `${web}/avatars`, path: pathname };
  }
  const match = /^\/api(?:(\/graphql)|\/v3(?!\/graphql)(\/.*))$/.exec(pathname);
  return {
    api: `${origin}/api/v3`,
    web: origin,
    avatars: `${origin}/avatars`,
    path: match?.[1] ?? match?.[2] ?? null,
  };
}
