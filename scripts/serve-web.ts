// Serves a web export on loopback: tsx scripts/serve-web.ts [FOLDER] [PORT]
import { createServer } from 'node:http';

import sirv from 'sirv';

const [folder = 'dist', port = '4173'] = process.argv.slice(2);

createServer(sirv(folder, { single: true, dev: true })).listen(Number(port), '127.0.0.1', () => {
  console.log(`Serving ${folder} at http://127.0.0.1:${port}`);
});
