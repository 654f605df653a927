import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { selectShortlistEntry } from '../../store/news/selectors';
import { BriefPills } from './BriefPills';
import { SourceLine } from './SourceLine';

export const NewsItemCard = memo(({ item }) => {
  const navigation = useNavigation();
  const isShortlisted = useSelector(state => Boolean(selectShortlistEntry(state, item.id)));
  return (
    <Card
      className="gap-1.5 p-3.5"
      onPress={() => navigation.navigate('NewsBrief', { newsId: item.id })}
    >
      <BriefPills brief={item}>
        {isShortlisted && <Pill label="Shortlisted" icon="bookmark" />}
      </BriefPills>
      <Text variant="heading" numberOfLines={3}>
        {item.title}
      </Text>
      {Boolean(item.description) && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {item.description}
        </Text>
      )}
      <SourceLine brief={item} />
    </Card>
  );
});
