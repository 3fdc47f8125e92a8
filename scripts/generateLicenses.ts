import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'constants/licenses.json');
/** The dependencies of these packages are build tools, which do not ship in the app. */
const LEAF_PACKAGE_PATTERN =
  /^(expo|expo-.*|react-native|react-native-worklets|react-native-reanimated|@react-native-vector-icons\/common)$/;
const LICENSE_FILE_PATTERN = /^licen[sc]e/i;
const APACHE_NOTICE =
  'Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0';

interface LicenseEntry {
  name: string;
  license: string;
  source: string;
  text: string;
}

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

/** What ships in the app without being an npm package of its own. */
const OTHER_ENTRIES: LicenseEntry[] = [
  {
    name: 'AndroidX Media3',
    license: 'Apache-2.0',
    source: 'github.com/androidx/media',
    text: APACHE_NOTICE,
  },
  { name: 'Material Design Icons', license: 'Apache-2.0', source: 'pictogrammers.com', text: APACHE_NOTICE },
  { name: 'Oboe', license: 'Apache-2.0', source: 'github.com/google/oboe', text: APACHE_NOTICE },
];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readLicenseText(directory: string): string {
  const fileNames = readdirSync(directory).filter((fileName) => LICENSE_FILE_PATTERN.test(fileName));
  const text = fileNames.map((fileName) => readFileSync(path.join(directory, fileName), 'utf8')).join('\n\n');
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return paragraphs.filter(Boolean).join('\n\n');
}

function collectEntries(parentDirectory: string, entriesByName: Map<string, LicenseEntry>): void {
  for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
    if (entriesByName.has(name) || name.startsWith('@types/')) continue;
    const nestedDirectory = path.join(parentDirectory, 'node_modules', name);
    const directory = existsSync(nestedDirectory)
      ? nestedDirectory
      : path.join(ROOT_DIRECTORY, 'node_modules', name);
    const { license = 'See text' } = readManifest(directory);
    const text = readLicenseText(directory) || `Published under the ${license} licence.`;
    entriesByName.set(name, { name, license, source: `npmjs.com/package/${name}`, text });
    if (!LEAF_PACKAGE_PATTERN.test(name)) collectEntries(directory, entriesByName);
  }
}

const entriesByName = new Map(OTHER_ENTRIES.map((entry) => [entry.name, entry]));
collectEntries(ROOT_DIRECTORY, entriesByName);
const entries = [...entriesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
const texts = [...new Set(entries.map((entry) => entry.text))];
const packages = entries.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) }));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(`Wrote ${packages.length} licences to ${OUTPUT_PATH}`);
