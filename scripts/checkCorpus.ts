import path from 'node:path';
import { checkCatalog } from './corpus/checkCatalog';
import { checkEpubRendering } from './corpus/checkEpubRendering';
import { checkImports } from './corpus/checkImports';
import { checkUploads } from './corpus/checkUploads';

/** Each resolves with one message per file that differs from the corpus's `MANIFEST.tsv`. */
const CHECKS = { checkUploads, checkCatalog, checkImports, checkEpubRendering };

async function checkCorpus(corpusDirectory: string | undefined): Promise<void> {
  if (!corpusDirectory) {
    console.error('Usage: npm run check:corpus -- DIRECTORY');
    process.exitCode = 2;
    return;
  }
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const failures = await runCheck(path.resolve(corpusDirectory));
    console.log(`${name}: ${failures.length} failures`);
    for (const failure of failures) console.error(`  ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
}

void checkCorpus(process.argv[2]);
