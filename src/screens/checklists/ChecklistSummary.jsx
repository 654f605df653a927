import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

export const ChecklistSummary = ({ items }) => {
  const doneCount = items.filter(item => item.done).length;
  return (
    <Card className="mb-3 mt-1 gap-2.5 p-3.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading">{`${doneCount} of ${items.length} done`}</Text>
        {doneCount === items.length && <Pill label="Complete" tone="success" icon="check" />}
      </View>
      <ProgressBar
        percent={Math.round((doneCount / items.length) * 100)}
        label="Checklist progress"
      />
    </Card>
  );
};
