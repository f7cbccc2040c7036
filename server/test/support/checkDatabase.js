import {administer} from '../../../dev/databases.mjs';
import {runCommand} from '../../src/platform/lifecycle.js';

await runCommand(() => administer('SELECT'));
