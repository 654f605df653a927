import fs from 'node:fs/promises';
import path from 'node:path';
import express, { Router } from 'express';
import Metro from 'metro';
import postcss from 'postcss';
import tailwind from 'tailwindcss';
import { ROOT_DIRECTORY } from '../environment.js';

export const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=false&minify=false';

// When it is cut off, the Firestore SDK requests an image from google.com.
const CONTENT_SECURITY_POLICY = "default-src 'self' 'unsafe-inline' 'unsafe-eval' blob: data:";

function resolvePath(relativePath) {
  return path.join(ROOT_DIRECTORY, relativePath);
}

async function buildStylesheet() {
  const from = resolvePath('global.css');
  const { css } = await postcss([tailwind(resolvePath('tailwind.config.js'))]).process(
    await fs.readFile(from),
    { from },
  );
  return css;
}

/** Serves the prebuilt `bundleFile` if there is one, and otherwise bundles the source on request. */
async function startBundler(bundleFile) {
  if (bundleFile) {
    return {
      middleware: (request, response) => response.sendFile(bundleFile, { root: ROOT_DIRECTORY }),
      end: () => {},
    };
  }
  const config = await Metro.loadConfig({ config: resolvePath('dev/preview/metro.config.cjs') });
  return Metro.createConnectMiddleware(config, { watch: !process.env.CI });
}

/** Serves the app for the browser at every path that nothing else claims, and the dev page at `/dev`. */
export async function createPreviewRouter(bundleFile) {
  const metro = await startBundler(bundleFile);
  const router = Router()
    .use('/dev/page', express.static(resolvePath('dev/page')))
    .use('/dev/fonts', express.static(resolvePath('src/assets/fonts')))
    .use(
      '/dev/fonts',
      express.static(resolvePath('node_modules/@react-native-vector-icons/material-icons/fonts')),
    )
    .get('/dev/preview.css', async (request, response) =>
      response.type('css').send(await buildStylesheet()),
    )
    .get(/\.(bundle|map)$|^\/assets\//, metro.middleware)
    .get('/dev', (request, response) =>
      response.sendFile('dev/page/index.html', { root: ROOT_DIRECTORY }),
    )
    .get(/.*/, (request, response) => {
      response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
      response.sendFile('dev/preview/index.html', { root: ROOT_DIRECTORY });
    });
  return { router, stop: metro.end };
}
