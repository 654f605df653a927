import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { STAGE_LABELS } from '@postreel/functions/domain/news/labels';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { CardSurface } from '../../components/SharedView';
import { selectIsAdmin } from '../../store/members/selectors';
import { DIGEST_REQUEST } from '../../store/news/requests';
import { selectNewsDigest } from '../../store/news/selectors';
import { useSubscription } from '../../store/sync/useSubscription';
import { STAGE_APPEARANCES } from './appearance';

export const NewsCard = () => {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const headlines = useSelector(selectNewsDigest)?.headlines ?? [];
  useSubscription(isAdmin && DIGEST_REQUEST);
  if (!isAdmin) {
    return null;
  }

  const openNews = () => navigation.navigate('News');
  return (
    <View>
      <SectionHeader title="News" action={{ label: 'All news', onPress: openNews }} />
      <View>
        <CardSurface routeName="News" color="surface" />
        <RowGroup>
          {headlines.map(({ id, title, stage, language }) => (
            <Row
              key={id}
              title={title}
              subtitle={joinParts(STAGE_LABELS[stage], language !== 'unknown' && language)}
              leading={<IconTile {...STAGE_APPEARANCES[stage]} isRound />}
              onPress={openNews}
            />
          ))}
          {headlines.length === 0 && (
            <Row
              title="Read the film press"
              subtitle="Find productions that will need post work."
              leading={<IconTile icon="newspaper" isRound />}
              onPress={openNews}
            />
          )}
        </RowGroup>
      </View>
    </View>
  );
};
