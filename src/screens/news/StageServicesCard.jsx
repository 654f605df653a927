import { View } from 'react-native';
import { STAGE_SERVICES } from '@postreel/functions/domain/news/services';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';

export const StageServicesCard = ({ stage }) => {
  if (!STAGE_SERVICES[stage]) {
    return null;
  }
  const { advice, services } = STAGE_SERVICES[stage];
  return (
    <Card className="gap-1 p-3.5">
      <Text variant="heading" role="heading">
        Usually bought at this stage
      </Text>
      <Text variant="caption" color="muted">
        {advice}
      </Text>
      <View className="flex-row flex-wrap gap-1.5 pt-2">
        {services.map(service => (
          <Pill key={service} label={service} />
        ))}
      </View>
    </Card>
  );
};
