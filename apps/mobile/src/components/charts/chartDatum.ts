/** One bar or slice. `value` sets its size, and `valueText` is what the user reads. */
export type ChartDatum = { label: string; value: number; valueText: string };

export function summarizeChart(title: string, data: readonly ChartDatum[]): string {
  return `${title}: ${data.map(({ label, valueText }) => `${label} ${valueText}`).join(', ')}`;
}
