import cliProgress from 'cli-progress';

/** Calls `operation(onProgress)`, and draws its progress on a terminal's standard error. */
export async function withProgressBar(operation) {
  const bar = new cliProgress.SingleBar(
    { format: '{bar} {percentage}% {duration_formatted} {file}', clearOnComplete: true },
    cliProgress.Presets.shades_classic,
  );
  bar.start(1, 0, { file: '' });
  try {
    return await operation(({ file, bytesRead, totalBytes }) => {
      bar.update(bytesRead / totalBytes, { file });
    });
  } finally {
    bar.stop();
  }
}

function formatCount(count) {
  return count.toLocaleString('en');
}

function formatEntry(action, { file, reason, count, firstLine }) {
  return `${action} ${formatCount(count)} in ${file} (first at line ${firstLine}): ${reason}`;
}

export function formatFeedSummary(summary) {
  const totals = [
    `${formatCount(summary.stopCount)} stops`,
    `${formatCount(summary.routeCount)} routes`,
    `${formatCount(summary.tripCount)} trips`,
    `${formatCount(summary.stopTimeCount)} stop times`,
    `${summary.firstDate} to ${summary.lastDate}`,
  ];
  return [
    `Timetable: ${totals.join(', ')}`,
    ...summary.skippedRows.map((entry) => formatEntry('Skipped', entry)),
    ...summary.repairs.map((entry) => formatEntry('Repaired', entry)),
  ].join('\n');
}
