import { useState } from 'react';
import { View } from 'react-native';
import { formatDeliveryCount } from '@postreel/functions/domain/deliveries/describeDelivery';
import { MAX_BULK_COUNT } from '@postreel/functions/domain/deliveries/schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';

const COLLAPSED_COUNT = 6;

/** `combinations` are those to create, and `existingCount` counts the ones that are left out. */
export const MatrixPreview = ({ combinations, existingCount }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const { length: count } = combinations;
  if (count + existingCount === 0) {
    return <Notice message="Choose above. Every combination becomes a delivery." />;
  }
  if (count + existingCount > MAX_BULK_COUNT) {
    const message = `That makes ${count + existingCount}. Create at most ${MAX_BULK_COUNT} at once.`;
    return <Notice tone="warning" message={message} />;
  }
  return (
    <Card className="gap-2 p-3.5">
      <Text variant="heading" role="status">{`${formatDeliveryCount(count)} to create`}</Text>
      {existingCount > 0 && (
        <Text variant="caption" color="muted">
          {`Leaving out ${existingCount} that you already have.`}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {combinations.slice(0, isExpanded ? count : COLLAPSED_COUNT).map(({ title }) => (
          <View key={title} className="max-w-full rounded-control bg-neutral px-2.5 py-1">
            <Text variant="caption" color="on-neutral">
              {title}
            </Text>
          </View>
        ))}
      </View>
      {count > COLLAPSED_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? 'Show fewer' : `Show all ${count}`}
          className="-my-2 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
};
