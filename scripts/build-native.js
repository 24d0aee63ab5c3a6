// Exports the iOS and Android bundles, which catches imports that only the web accepts. It needs no vendor SDK.
import { ensureInstalled } from './lib/install.js';
import { EXPO_ENV, npm } from './lib/run.js';

// The Hermes compiler ships for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const exportBoth = ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/native'];

await ensureInstalled();
await npm(['exec', '--no', '-w', 'mobile', '--', 'expo', ...exportBoth, ...bytecode], EXPO_ENV);
