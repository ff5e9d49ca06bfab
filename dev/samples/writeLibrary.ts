import { writeFileSync } from 'node:fs';

import { createSampleLibrary } from './library';

const [outputPath = 'sample-library.zip'] = process.argv.slice(2);
writeFileSync(outputPath, createSampleLibrary());
console.log(`Wrote ${outputPath}`);
