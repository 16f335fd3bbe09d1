const { startPreviewServer } = require('./startPreviewServer');

const DEFAULT_PORT = 8090;

console.log('Building the preview. The first build takes about a minute.');
startPreviewServer({
  port: Number(process.env.PORT ?? DEFAULT_PORT),
  isWatching: !process.argv.includes('--no-watch'),
}).then(url => console.log(`Tallsprig is running at ${url}`));
