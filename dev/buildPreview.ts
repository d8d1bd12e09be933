import {join} from 'node:path';

export const VITE_CONFIG_FILE = join(__dirname, 'vite.config.mts');

/** Writes the production build of the preview to `build/preview`. */
export default async function buildPreview(): Promise<void> {
  const {build} = await import('vite');
  await build({configFile: VITE_CONFIG_FILE});
}
