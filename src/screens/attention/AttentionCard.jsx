import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { CardSurface } from '../../components/SharedView';
import { Skeleton } from '../../components/Skeleton';
import { useAttentionItems } from '../../store/attention/useAttentionItems';
import { useLastKnownValue } from '../../store/home/useLastKnownValue';
import { AttentionRow } from './AttentionRow';

const TOP_ITEM_COUNT = 3;

export const AttentionCard = () => {
  const navigation = useNavigation();
  const { items, status } = useAttentionItems();
  const liveSummary = { itemCount: items.length, topItems: items.slice(0, TOP_ITEM_COUNT) };
  const summary = useLastKnownValue('attention', liveSummary, status);
  if (!summary && status !== 'loading') {
    return null;
  }

  const action = summary?.itemCount > 0 && {
    label: summary.itemCount > TOP_ITEM_COUNT ? `See all ${summary.itemCount}` : 'See all',
    onPress: () => navigation.navigate('Attention'),
  };

  return (
    <View>
      <SectionHeader title="Needs attention" action={action} />
      {summary ? (
        <View>
          <CardSurface routeName="Attention" color="surface" />
          <RowGroup>
            {summary.topItems.map(item => (
              <AttentionRow key={item.id} item={item} />
            ))}
            {summary.itemCount === 0 && (
              <Row
                title="All on track"
                subtitle="Nothing is late, rejected or waiting."
                leading={<IconTile icon="check" tone="success" isRound />}
              />
            )}
          </RowGroup>
        </View>
      ) : (
        <Skeleton rowCount={2} />
      )}
    </View>
  );
};
