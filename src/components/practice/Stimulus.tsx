import { useWindowDimensions } from 'react-native';

import type { TestItem } from '@/api/aptitude';
import { Text } from '@/components/ui/Text';

import { BarChart } from './charts/BarChart';
import { DataTable } from './charts/DataTable';
import { LineChart } from './charts/LineChart';
import { PieChart } from './charts/PieChart';

const DATA_VIEWS = { table: DataTable, bar: BarChart, line: LineChart, pie: PieChart };
// Labels drawn in an SVG ignore the system's text size, so from this scale the figures appear as a table.
const TABLE_FONT_SCALE = 1.4;

/** The passage, table or chart that a question is about. */
export function Stimulus({ stimulus }: { stimulus: NonNullable<TestItem['stimulus']> }) {
  const { fontScale } = useWindowDimensions();
  const title = stimulus.title && <Text variant="label">{stimulus.title}</Text>;
  if (stimulus.kind === 'passage') {
    return (
      <>
        {title}
        <Text variant="small">{stimulus.text}</Text>
      </>
    );
  }
  const DataView = fontScale >= TABLE_FONT_SCALE ? DataTable : DATA_VIEWS[stimulus.kind];
  return (
    <>
      {title}
      <DataView data={stimulus} />
    </>
  );
}
