import { View } from 'react-native';
import { joinParts } from '@postreel/functions/domain/format';
import { formatChange } from '@postreel/functions/domain/reports/blocks';
import { BarRow } from '../../components/charts/BarRow';
import { StackedBar } from '../../components/charts/StackedBar';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { BlockCard } from './BlockCard';
import { FigureTiles } from './FigureTiles';
import { GridBlock } from './GridBlock';
import { TableBlock } from './TableBlock';

const BarsBlock = ({ title, rows, omittedRowCount }) => (
  <BlockCard title={title} omittedRowCount={omittedRowCount}>
    {rows.map(({ label, percent, valueText, change = 0 }, index) => (
      <BarRow
        key={index}
        label={label}
        valueText={joinParts(valueText, formatChange(change))}
        fraction={percent / 100}
      />
    ))}
  </BlockCard>
);

const SegmentsBlock = ({ title, segments }) => (
  <BlockCard title={title}>
    <View className="py-2">
      <StackedBar
        segments={segments.map(({ label, count, tone }) => ({
          label,
          value: count,
          valueText: String(count),
          tone,
        }))}
      />
    </View>
  </BlockCard>
);

const NoteBlock = ({ text }) => (
  <View className="my-1 border-l-2 border-primary pl-3.5">
    <Text>{text}</Text>
  </View>
);

const ProjectHeadingBlock = ({ title, subtitle }) => (
  <View className="pt-4">
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Text variant="caption" color="muted">
      {subtitle}
    </Text>
  </View>
);

const NoDataBlock = ({ title, message }) => (
  <EmptyState icon="event-busy" title={title} message={message} />
);

const BLOCK_COMPONENTS = {
  bars: BarsBlock,
  figures: FigureTiles,
  grid: GridBlock,
  noData: NoDataBlock,
  note: NoteBlock,
  projectHeading: ProjectHeadingBlock,
  segments: SegmentsBlock,
  table: TableBlock,
};

/** Draws one block of `functions/domain/reports/blocks.js`. A newer server may send other types. */
export const ReportBlock = ({ block }) => {
  const Block = BLOCK_COMPONENTS[block.type];
  return Block ? <Block {...block} /> : null;
};
