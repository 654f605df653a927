import { RISK_TONES } from '@postreel/functions/domain/attention/risks';
import { formatDate, formatDueDate } from '@postreel/functions/domain/format';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_GRID_FONT_SCALE } from './GridCell';
import { getShortLabel } from './nodeLabels';

export const GridRowLabel = ({ row: { node, percent, isGroup }, risk, today, onPress }) => {
  const isDue = Boolean(node.dueDate) && percent < 100;
  const labelParts = [
    `Open ${node.title}`,
    `${percent}%`,
    isDue && formatDueDate(node.dueDate, today),
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="h-11 justify-center pr-1"
    >
      <Text
        variant="label"
        color={isGroup ? 'primary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {getShortLabel(node)}
      </Text>
      <Text
        variant="small"
        color={risk ? `on-${RISK_TONES[risk]}` : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {isDue ? formatDate(node.dueDate, node.dueDate) : `${percent}%`}
      </Text>
    </Touchable>
  );
};
