import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SHORTLIST_REQUEST } from '../../store/news/requests';
import { useNewsFeed } from '../../store/news/useNewsFeed';
import { useSubscription } from '../../store/sync/useSubscription';
import { FeedTab, NO_FILTERS } from './FeedTab';
import { ShortlistTab } from './ShortlistTab';

const TAB_NAMES = ['Feed', 'Shortlist'];

export const NewsScreen = () => {
  const [activeTab, setActiveTab] = useState('Feed');
  const [filters, setFilters] = useState(NO_FILTERS);
  const feed = useNewsFeed();
  const shortlistStatus = useSubscription(SHORTLIST_REQUEST);
  return (
    <Screen title="News">
      <View role="tablist" className="mb-1 flex-row border-b border-border px-4">
        {TAB_NAMES.map(name => (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={name === activeTab}
            onPress={() => setActiveTab(name)}
            className={`min-h-11 flex-1 items-center justify-center border-b-2 ${name === activeTab ? 'border-primary' : 'border-transparent'}`}
          >
            <Text variant="strong" color={name === activeTab ? 'primary' : 'muted'}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      {activeTab === 'Feed' ? (
        <FeedTab feed={feed} filters={filters} onFiltersChange={setFilters} />
      ) : (
        <ShortlistTab status={shortlistStatus} onOpenFeed={() => setActiveTab('Feed')} />
      )}
    </Screen>
  );
};
