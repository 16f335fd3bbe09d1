const fs = require('node:fs/promises');
const path = require('node:path');
const Metro = require('metro');
const postcss = require('postcss');
const serveStatic = require('serve-static');
const tailwindcss = require('tailwindcss');
const { createPreviewConfig, PROJECT_ROOT } = require('./createPreviewConfig');

const HOST = '127.0.0.1';

const readProjectFile = relativePath =>
  fs.readFile(path.join(PROJECT_ROOT, relativePath), 'utf8');

const buildStylesheet = async () => {
  const configPath = path.join(PROJECT_ROOT, 'tailwind.config.js');
  const result = await postcss([tailwindcss(configPath)]).process(
    await readProjectFile('global.css'),
    { from: undefined },
  );
  return `${result.css}\n${await readProjectFile('dev/preview/preview.css')}`;
};

const buildPage = async bundlePath =>
  (await readProjectFile('dev/preview/index.html')).replace(
    'BUNDLE_PATH',
    bundlePath,
  );

const serveGenerated =
  (route, contentType, build) => (request, response, next) => {
    if (request.url.split('?')[0] !== route) {
      next();
      return;
    }
    response.setHeader('Content-Type', `${contentType}; charset=utf-8`);
    build().then(body => response.end(body), next);
  };

/** Resolves to the server's URL once the first bundle has been built. */
const startPreviewServer = async ({
  port,
  entry = 'dev/preview/index',
  isProduction = false,
  isWatching = false,
}) => {
  const bundlePath = `/${entry}.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
  await Metro.runServer(createPreviewConfig(port), {
    host: HOST,
    watch: isWatching,
    unstable_extraMiddleware: [
      serveGenerated('/', 'text/html', () => buildPage(bundlePath)),
      serveGenerated('/preview.css', 'text/css', buildStylesheet),
      serveStatic(path.join(PROJECT_ROOT, 'assets')),
      serveStatic(path.dirname(require.resolve('sql.js'))),
    ],
  });

  const url = `http://${HOST}:${port}`;
  const response = await fetch(`${url}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling failed with status ${response.status}: ${body}`);
  }
  return url;
};

module.exports = { startPreviewServer };
