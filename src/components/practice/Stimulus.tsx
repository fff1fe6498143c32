import type { TestItem } from '@/api/aptitude';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BarChart } from './charts/BarChart';
import { DataList } from './charts/DataList';
import { DataTable } from './charts/DataTable';
import { LineChart } from './charts/LineChart';
import { PieChart } from './charts/PieChart';

const DATA_VIEWS = { table: DataTable, bar: BarChart, line: LineChart, pie: PieChart };

/** The passage, table or chart that a question is about. */
export function Stimulus({ stimulus }: { stimulus: NonNullable<TestItem['stimulus']> }) {
  const isLargeText = useIsLargeText();
  const title = stimulus.title && <Text variant="label">{stimulus.title}</Text>;
  if (stimulus.kind === 'passage') {
    return (
      <>
        {title}
        <Text variant="small">{stimulus.text}</Text>
      </>
    );
  }
  // Labels drawn in an SVG ignore the system's text size, and a table's columns become too narrow for it.
  const DataView = isLargeText ? DataList : DATA_VIEWS[stimulus.kind];
  return (
    <>
      {title}
      <DataView data={stimulus} />
    </>
  );
}
