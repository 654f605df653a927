import { View } from 'react-native';
import { formatCount } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { OUTCOME_STYLES } from './OutcomeCard';

const DISPLAY_ORDER = ['new', 'updated', 'unchanged', 'faulty'];

export const OutcomeTotals = ({ preview: { counts, newEpisodeCount } }) => (
  <Card className="gap-2 px-3.5 py-3">
    <View className="flex-row flex-wrap justify-between gap-2">
      {DISPLAY_ORDER.map(type => (
        <View
          key={type}
          accessible
          role="img"
          aria-label={`${counts[type]} ${type}`}
          className="min-w-11 items-center"
        >
          <Text
            variant="title"
            color={counts[type] > 0 ? `on-${OUTCOME_STYLES[type].tone}` : 'muted'}
          >
            {counts[type]}
          </Text>
          <Text variant="caption" color="muted">
            {OUTCOME_STYLES[type].label}
          </Text>
        </View>
      ))}
    </View>
    {newEpisodeCount > 0 && (
      <Text variant="caption" color="muted" className="border-t border-border pt-2">
        {`Also adds ${formatCount(newEpisodeCount, 'episode')} that the project doesn’t have yet.`}
      </Text>
    )}
  </Card>
);
