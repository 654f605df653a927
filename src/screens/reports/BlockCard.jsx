import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';

/** A titled card of a report. `action` is a `SectionHeader`'s. */
export const BlockCard = ({ title, action, omittedRowCount = 0, children }) => (
  <View>
    <SectionHeader title={title} action={action} />
    <Card className="px-3.5 py-2">
      {children}
      {omittedRowCount > 0 && (
        <Text variant="caption" color="muted" className="py-2 text-center">
          {`${omittedRowCount} more in the export`}
        </Text>
      )}
    </Card>
  </View>
);
