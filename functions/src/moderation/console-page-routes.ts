import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ConsoleConfig } from './console-config';
import type { Route } from '../http/route';

const ASSET_NAMES = [
  'main.js',
  'main.css',
  'AmiriQuran_400Regular.ttf',
  'Inter_400Regular.ttf',
  'Inter_600SemiBold.ttf',
  'Lora_400Regular.ttf',
  'Lora_600SemiBold.ttf',
  'NotoNastaliqUrdu_400Regular.ttf',
  'NotoSansBengali_400Regular.ttf',
  'Vazirmatn_400Regular.ttf',
];

const COMMON_HEADERS = {
  'Cache-Control': 'no-cache',
  'Cross-Origin-Opener-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function formatContentSecurityPolicy({ authOrigins }: ConsoleConfig): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    `connect-src 'self' ${authOrigins.join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    // Makes the browser reject every string that is assigned to innerHTML or a similar sink.
    "require-trusted-types-for 'script'",
  ].join('; ');
}

/** URLs are relative, because the function's base path differs between deployments. */
function formatPage({ apiKey }: ConsoleConfig): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Tabayyun Moderation</title>
    <link rel="stylesheet" href="console/main.css">
    <script defer src="console/main.js"></script>
  </head>
  <body>
    <div id="root" data-api-key="${apiKey}"></div>
    <noscript>The moderator console needs JavaScript.</noscript>
  </body>
</html>`;
}

function defineAssetRoute(assetName: string): Route {
  return {
    method: 'get',
    path: `/console/${assetName}`,
    async handleRequest({ console: config }, _request, response) {
      const content = await readFile(path.join(config.assetDirectory, assetName));
      response.set(COMMON_HEADERS);
      if (assetName.endsWith('.ttf')) response.set('Cache-Control', 'public, max-age=604800');
      response.type(assetName).send(content);
    },
  };
}

export const CONSOLE_PAGE_ROUTES: Route[] = [
  {
    method: 'get',
    path: '/console',
    async handleRequest({ console: config }, _request, response) {
      response
        .set({ ...COMMON_HEADERS, 'Content-Security-Policy': formatContentSecurityPolicy(config) })
        .send(formatPage(config));
    },
  },
  {
    method: 'get',
    path: '/console/',
    handleRequest: async (_dependencies, _request, response) => response.redirect('../console'),
  },
  ...ASSET_NAMES.map(defineAssetRoute),
];
