// Serves the browser preview: Metro builds the bundle, and the middleware serves pages and fonts.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import Metro from 'metro';

const { PORT = '4000', PREVIEW_PORT = '8082' } = process.env;
const { values: options } = parseArgs({ options: { optimised: { type: 'boolean' } } });
const bundleUrl = `/dev/preview/index.bundle?platform=web&dev=${!options.optimised}&minify=false`;

function readAsset(path) {
  return readFileSync(new URL(path, import.meta.url));
}

const fonts = {
  'Fraunces-SemiBold': readAsset('../../assets/fonts/Fraunces-SemiBold.ttf'),
  'Inter-Regular': readAsset('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': readAsset('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': readAsset('../../assets/fonts/Inter-SemiBold.ttf'),
  MaterialDesignIcons: readAsset(
    import.meta
      .resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ),
};

const fontFaces = Object.keys(fonts).map(
  name => `@font-face { font-family: "${name}"; src: url(/fonts/${name}.ttf); }`,
);

const appPage = readAsset('app.html')
  .toString()
  .replace('/* FONT_FACES */', fontFaces.join('\n'))
  .replace('API_PORT', PORT)
  .replace('BUNDLE_URL', bundleUrl);

const staticFiles = new Map([
  ['/', { type: 'text/html', body: appPage }],
  ['/frame', { type: 'text/html', body: readAsset('frame.html') }],
  ['/logo.svg', { type: 'image/svg+xml', body: readAsset('../../assets/brand/logo.svg') }],
  ...Object.entries(fonts).map(([name, body]) => [
    `/fonts/${name}.ttf`,
    { type: 'font/ttf', body },
  ]),
]);

function serveStaticFile(request, response, next) {
  const isPageRequest = request.headers.accept?.includes('text/html');
  const file = staticFiles.get(request.url) ?? (isPageRequest && staticFiles.get('/'));
  if (file) {
    response.writeHead(200, { 'Content-Type': file.type }).end(file.body);
  } else {
    next();
  }
}

const config = await Metro.loadConfig({
  config: fileURLToPath(new URL('metro.config.js', import.meta.url)),
  port: PREVIEW_PORT,
});
await Metro.runServer(config, { host: '127.0.0.1', unstable_extraMiddleware: [serveStaticFile] });

// Builds the bundle once, so that the first page load does not wait for it.
await fetch(`http://127.0.0.1:${PREVIEW_PORT}${bundleUrl}`, { method: 'HEAD' });
console.log(`Preview ready at http://localhost:${PREVIEW_PORT}`);
