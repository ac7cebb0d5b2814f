/** Writes the server's OpenAPI document, then the app's types from that document. */
import { execFileSync } from 'node:child_process';

const DOCUMENT_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/api/schema.generated.ts';

function generateDocument(): void {
  const command = ['python', 'manage.py', 'spectacular', '--settings', 'config.test_settings'];
  const options = ['--file', 'openapi.yaml', '--validate', '--fail-on-warn'];
  execFileSync('poetry', ['-C', 'server', 'run', ...command, ...options], { stdio: 'inherit' });
}

function generateTypes(): void {
  // Without this option, a request property that has a default would become required.
  const options = ['--default-non-nullable=false', '--output', TYPES_PATH];
  execFileSync('npx', ['openapi-typescript', DOCUMENT_PATH, ...options], { stdio: 'inherit' });
}

generateDocument();
generateTypes();
