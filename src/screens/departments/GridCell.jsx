import { View } from 'react-native';
import { RISK_TONES } from '@postreel/functions/domain/attention/risks';
import { Icon } from '../../components/Icon';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TONE_FILL_CLASSES } from '../../theme/tones';

export const MAX_GRID_FONT_SCALE = 1.2;

const RISK_LABELS = { overdue: 'overdue', due_soon: 'due soon' };

function getCellTone(percent, risk) {
  if (percent === 100) {
    return 'success';
  }
  return RISK_TONES[risk] ?? (percent > 0 ? 'info' : 'neutral');
}

function formatCell(percent, risk) {
  if (risk) {
    return `${percent} !`;
  }
  return percent > 0 ? String(percent) : '–';
}

/** `cell` is null where the node lacks the department. The mean of a branch has no fill. */
export const GridCell = ({ label, cell, risk, onPress }) => {
  if (!cell) {
    return <View className="h-11" />;
  }
  const { percent, record } = cell;
  const tone = getCellTone(percent, risk);
  const riskText = risk && percent < 100 ? `, ${RISK_LABELS[risk]}` : '';
  return (
    <Touchable label={`${label}: ${percent}%${riskText}`} onPress={onPress} className="h-11 p-0.5">
      <View
        className={`flex-1 flex-row items-center justify-center rounded-lg ${record ? TONE_FILL_CLASSES[tone] : 'border border-border'}`}
      >
        {percent === 100 ? (
          <Icon name="check" size={18} color="on-success" />
        ) : (
          <Text variant="label" color={`on-${tone}`} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {formatCell(percent, risk)}
          </Text>
        )}
        {record && <SyncMark documentId={record.id} />}
      </View>
    </Touchable>
  );
};
