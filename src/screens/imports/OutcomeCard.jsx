import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';

export const OUTCOME_STYLES = {
  faulty: { label: 'Faulty', tone: 'danger' },
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};

export const OutcomeCard = ({ outcome: { rowNumber, type, title, detail } }) => (
  <Card className="gap-0.5 p-3">
    <View className="flex-row items-center justify-between gap-2">
      <Text variant="caption" color="muted">{`Row ${rowNumber}`}</Text>
      <Pill {...OUTCOME_STYLES[type]} />
    </View>
    {Boolean(title) && (
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
    )}
    {Boolean(detail) && (
      <Text variant="caption" color={type === 'faulty' ? 'on-danger' : 'muted'}>
        {detail}
      </Text>
    )}
  </Card>
);
