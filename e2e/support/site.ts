import { rmSync } from 'node:fs';
import { resolve } from 'node:path';

/** Builds the site, unless E2E_SITE names a built one, and serves it on a free loopback port. */
export default async function serveSite() {
  const { E2E_SITE, E2E_DIR } = process.env;
  const outDir = E2E_SITE ? resolve(E2E_SITE) : resolve(E2E_DIR, 'site');
  const { build, preview } = await import('vite');
  if (!E2E_SITE) {
    await build({
      configFile: resolve(__dirname, '../../web/vite.config.mts'),
      logLevel: 'error',
      build: { outDir },
    });
  }
  const server = await preview({
    configFile: false,
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.E2E_URL = server.resolvedUrls.local[0];

  return async () => {
    await server.close();
    if (!E2E_SITE) {
      rmSync(outDir, { recursive: true });
    }
  };
}
