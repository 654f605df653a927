import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { selectRecentProjects } from '../../store/projects/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { RecentProjectCard } from './RecentProjectCard';

const SHOWN_PROJECT_COUNT = 5;

const NoRecentProjects = ({ onPress }) =>
  useCoreStatus('recentProjects') === 'loading' ? (
    <Skeleton rowCount={1} />
  ) : (
    <RowGroup>
      <Row
        title="Open a project"
        subtitle="The last ones you opened appear here."
        leading={<IconTile icon="history" isRound />}
        onPress={onPress}
      />
    </RowGroup>
  );

export const RecentProjects = () => {
  const navigation = useNavigation();
  const projects = useSelector(selectRecentProjects).slice(0, SHOWN_PROJECT_COUNT);
  const openProjects = () => navigation.navigate('Projects');
  return (
    <View>
      <SectionHeader
        title="Recent projects"
        action={{ label: 'All projects', onPress: openProjects }}
      />
      {projects.length === 0 ? (
        <NoRecentProjects onPress={openProjects} />
      ) : (
        <View role="group" aria-label="Recent projects" className="-mx-4">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2.5 px-4"
          >
            {projects.map(project => (
              <RecentProjectCard key={project.id} project={project} />
            ))}
          </ScrollView>
        </View>
      )}
    </View>
  );
};
