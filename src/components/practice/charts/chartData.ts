import type { DataStimulus } from '@/api/aptitude';
import type { Tone } from '@/constants/theme';

export type ChartProps = { data: DataStimulus };

const SERIES_TONES: Tone[] = ['accent', 'green', 'gold', 'blue', 'pink'];

export function getSeriesTone(index: number): Tone {
  return SERIES_TONES[index % SERIES_TONES.length] ?? 'accent';
}

export function describeRow({ labels, series }: DataStimulus, index: number): string {
  const values = series.map(({ name, formattedValues }) => `${name} ${formattedValues[index]}`);
  return `${labels[index]}: ${values.join(', ')}`;
}

export function describeChart(data: DataStimulus): string {
  return `${data.kind} chart. ${data.labels.map((_, index) => describeRow(data, index)).join('. ')}.`;
}
