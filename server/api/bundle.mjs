// Concatenates the `paths` and `components.schemas` sections of fragments/*.yaml into openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const fragmentDirectory = new URL('fragments/', import.meta.url);
const [base, ...fragments] = readdirSync(fragmentDirectory)
  .sort()
  .map((name) => readFileSync(new URL(name, fragmentDirectory), 'utf8'));
const sections = fragments.map((fragment) => fragment.replace(/^paths:\n/, '').split('components:\n  schemas:\n'));
const paths = sections.map(([pathSection]) => pathSection).join('');
const schemas = sections.map(([, schemaSection]) => schemaSection ?? '').join('');
writeFileSync(
  new URL('openapi.yaml', import.meta.url),
  base.replace('\ncomponents:\n', () => `\n${paths}components:\n`) + schemas,
);
