import { useState } from 'react';
import { Linking, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDatePattern, joinParts } from '@postreel/functions/domain/format';
import { getBriefName } from '@postreel/functions/domain/news/items';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { showError } from '../../components/toasts';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { getLocalDate } from '../../store/clock/clockSlice';
import { FEED_REQUEST, SHORTLIST_REQUEST } from '../../store/news/requests';
import { selectNewsItem, selectShortlistEntry } from '../../store/news/selectors';
import { useSubscription } from '../../store/sync/useSubscription';
import { BriefPills } from './BriefPills';
import { ShortlistEntryDetails } from './ShortlistEntryDetails';
import { ShortlistSheet } from './ShortlistSheet';
import { StageServicesCard } from './StageServicesCard';

export const NewsBriefScreen = ({ route }) => {
  const { newsId } = route.params;
  const status = useSubscription(FEED_REQUEST, SHORTLIST_REQUEST);
  const item = useSelector(state => selectNewsItem(state, newsId));
  const entry = useSelector(state => selectShortlistEntry(state, newsId));
  // Holds the entry as it was when the sheet opened, so that the sheet keeps its mode.
  const [sheet, setSheet] = useState(null);
  const brief = entry?.brief ?? item;
  if (!brief) {
    return <UnavailableScreen status={status} />;
  }

  const openSheet = () => setSheet({ entry });
  const publishedDate = formatDatePattern(getLocalDate(brief.publishedAt), 'd MMMM yyyy');
  return (
    <Screen title="Brief">
      <ScrollContent>
        <View className="gap-2">
          <Text variant="title" role="heading">
            {getBriefName(brief)}
          </Text>
          <BriefPills brief={brief} />
        </View>
        <Card className="gap-2 p-3.5">
          {Boolean(brief.filmTitle) && <Text variant="heading">{brief.title}</Text>}
          <Text selectable color={brief.description ? 'text' : 'muted'}>
            {brief.description || 'The publisher gave no summary. Open the original to read it.'}
          </Text>
          <Text variant="caption" color="muted">
            {joinParts(brief.source, publishedDate)}
          </Text>
        </Card>
        <StageServicesCard stage={brief.stage} />
        {entry ? (
          <Card className="px-3.5">
            <ShortlistEntryDetails entry={entry} onEdit={openSheet} />
          </Card>
        ) : (
          <Button label="Shortlist" icon="bookmark-border" onPress={openSheet} />
        )}
        <Button
          label="Open original"
          icon="open-in-new"
          variant="secondary"
          onPress={() => Linking.openURL(brief.url).catch(showError)}
        />
        <Text variant="small" color="muted" className="text-center">
          Stage and language are estimated from the wording. Check the original before you pitch.
        </Text>
      </ScrollContent>
      {sheet && (
        <ShortlistSheet newsId={newsId} entry={sheet.entry} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
};
