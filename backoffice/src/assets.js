import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Maps each URL prefix that the templates use to the directory that it serves. */
export const ASSET_DIRECTORIES = {
  '/admin/assets': path.join(import.meta.dirname, '../public'),
  '/admin/vendor/inter': getPackageDirectory('@fontsource-variable/inter'),
  '/admin/vendor/qr-scanner': getPackageDirectory('qr-scanner'),
};
