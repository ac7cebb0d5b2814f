import path from 'node:path';
import moment from 'moment';
import { outputDirectory } from '../../../dev/commands/paths';

// Playwright evaluates its configuration again in each worker, which inherits this variable.
process.env.E2E_RUN_NAME ??= `${moment().format('YYYYMMDD-HHmmss')}-${process.pid}`;

/** Holds one run's preview build and results, so that concurrent runs do not collide. */
export const runDirectory = path.join(outputDirectory, 'e2e', process.env.E2E_RUN_NAME);
