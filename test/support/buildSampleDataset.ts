/** Builds the asset from the builder's test inputs, for a CI run without the upstream files. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildDataset } from '../../scripts/reference/buildDataset';
import { parseOptions } from '../../scripts/reference/options';
import { writeSourceFiles } from './referenceSources';

const directory = mkdtempSync(path.join(tmpdir(), 'tallyheart-sources-'));
const options = parseOptions([...writeSourceFiles(directory), ...process.argv.slice(2)]);
void buildDataset(options, console.log).finally(() => rmSync(directory, { recursive: true }));
