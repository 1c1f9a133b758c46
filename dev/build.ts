import { once } from 'node:events';
import { expo } from './expo';

// Exports the production app for iOS, Android and the web into mobile/dist. The source maps list
// every module in each bundle, which is how a test shows that no stand-in is among them.
const exporting = expo('mobile', ['export', '--source-maps', 'external', ...process.argv.slice(2)]);
const [code] = await once(exporting, 'exit');
if (code === 0) console.log('Exported the app to mobile/dist.');
process.exitCode = code === 0 ? 0 : 1;
