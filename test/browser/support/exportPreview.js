import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PREVIEW_PROJECT_DIRECTORY, spawnExpo } from '@perron/dev/expoCli';

/** Exports the preview once for all workers, unless PREVIEW_URL or PREVIEW_DIRECTORY names one. */
export default async function exportPreview() {
  if (process.env.PREVIEW_URL || process.env.PREVIEW_DIRECTORY) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'perron-preview-'));
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      directory: PREVIEW_PROJECT_DIRECTORY,
      stdout: 'ignore',
    },
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}`);

  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
