/** `count` of `total` photos or fields from `source` have the property `name`. */
export interface Measure {
  name: string;
  /** A photo source, or `ALL_SOURCES`. */
  source: string;
  count: number;
  total: number;
}

export const ALL_SOURCES = 'all';

const Z_95 = 1.96;

/** Returns the Wilson 95% confidence interval of the proportion `count / total`. */
export function computeWilsonInterval({ count, total }: Pick<Measure, 'count' | 'total'>) {
  const centre = (count + Z_95 ** 2 / 2) / (total + Z_95 ** 2);
  const halfWidth =
    (Z_95 / (total + Z_95 ** 2)) * Math.sqrt((count * (total - count)) / total + Z_95 ** 2 / 4);
  return { lower: Math.max(0, centre - halfWidth), upper: Math.min(1, centre + halfWidth) };
}

export function formatMeasureTable(measures: readonly Measure[]): string {
  const rows = measures
    .filter((measure) => measure.total > 0)
    .map(({ name, source, count, total }) => {
      const { lower, upper } = computeWilsonInterval({ count, total });
      return [
        (source === ALL_SOURCES ? name : `  ${source}`).padEnd(48),
        `${count}/${total}`.padStart(8),
        formatPercent(count / total).padStart(7),
        `(${formatPercent(lower)} to ${formatPercent(upper)})`,
      ].join(' ');
    });
  return rows.join('\n');
}

function formatPercent(proportion: number): string {
  return `${(100 * proportion).toFixed(1)}%`;
}
