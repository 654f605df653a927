import { useNavigation } from '@react-navigation/native';
import { getBriefName } from '@postreel/functions/domain/news/items';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BriefPills } from './BriefPills';
import { ShortlistEntryDetails } from './ShortlistEntryDetails';
import { SourceLine } from './SourceLine';

export const ShortlistCard = ({ entry, onEdit }) => {
  const navigation = useNavigation();
  const { brief } = entry;
  return (
    <Card className="px-3.5">
      <Touchable
        className="gap-1.5 border-b border-border py-3.5"
        onPress={() => navigation.navigate('NewsBrief', { newsId: entry.id })}
      >
        <BriefPills brief={brief} />
        <Text variant="heading" numberOfLines={3}>
          {getBriefName(brief)}
        </Text>
        {Boolean(brief.filmTitle) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {brief.title}
          </Text>
        )}
        <SourceLine brief={brief} />
      </Touchable>
      <ShortlistEntryDetails entry={entry} noteLineCount={4} onEdit={onEdit} />
    </Card>
  );
};
