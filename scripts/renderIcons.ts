import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { ROOT_DIRECTORY } from '@/dev/directories';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/sources');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/images');

for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
  const image = new Resvg(readFileSync(path.join(SOURCE_DIRECTORY, fileName))).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.png`), image.asPng());
}
