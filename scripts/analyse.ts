import { availableParallelism } from 'node:os';

import { photoStepSchema } from '@treadlight/domain/analysis';

import { createAnalyser, type PhotoAnalyser } from '@/analysis/analyser';
import { OperatorError } from '@/lib/process/operator-error';
import { runCommand } from '@/lib/process/run-command';

import { getErrorMessage, parseCommandLine } from './analyse/command-line';
import { formatReport } from './analyse/format-report';
import { groupIntoInspections, readPhotoFiles, type PhotoFile } from './analyse/photo-files';

const USAGE = `Usage:
  npm run -s analyse -- [--json] TREAD SIDEWALL WHEEL...
  npm run -s analyse -- [--json] --step tread|sidewall|wheel FILE...`;

/** Returns the photos of each analysis: one with `stepOption`, three without. */
function groupFiles(files: string[], stepOption: string | undefined): PhotoFile[][] {
  if (files.length === 0) throw new OperatorError(`No photo files given.\n${USAGE}`);
  if (stepOption === undefined) return groupIntoInspections(files);

  const { data: step } = photoStepSchema.safeParse(stepOption.toLowerCase());
  if (!step) throw new OperatorError(`Unknown --step "${stepOption}".\n${USAGE}`);
  return files.map((file) => [{ step, file }]);
}

async function analyseFiles(analyser: PhotoAnalyser, photoFiles: PhotoFile[]) {
  const encodedPhotos = await readPhotoFiles(photoFiles);
  const startTime = performance.now();
  const result = await analyser.analysePhotos(encodedPhotos);
  return { ...result, ms: Math.round(performance.now() - startTime) };
}

await runCommand(async () => {
  const { values, positionals } = parseCommandLine(USAGE, {
    step: { type: 'string' },
    json: { type: 'boolean' },
  });
  const groups = groupFiles(positionals, values.step);
  const analyser = await createAnalyser({ threadCount: availableParallelism() });
  for (const photoFiles of groups) {
    const file = photoFiles[0]?.file;
    try {
      const result = await analyseFiles(analyser, photoFiles);
      const report = `${file} (${result.ms} ms)\n${formatReport(result)}\n`;
      console.log(values.json ? JSON.stringify({ file, ...result }) : report);
    } catch (error) {
      // One unreadable file must not cost the results of the rest of the batch.
      if (values.json) console.log(JSON.stringify({ file, error: getErrorMessage(error) }));
      console.error(`${file}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
});
