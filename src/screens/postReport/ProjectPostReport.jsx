import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { canUseReports } from '@postreel/functions/domain/reports/access';
import { describeProject } from '@postreel/functions/domain/reports/blocks';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ProjectCover } from '../../components/ProjectCover';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectMember } from '../../store/members/selectors';
import { usePostReport } from '../../store/postReport/usePostReport';
import { PostReportCharts } from './PostReportCharts';

export const ProjectPostReport = ({ projectId }) => {
  const navigation = useNavigation();
  const member = useSelector(selectMember);
  const { status, summary, isPartial } = usePostReport(projectId);
  if (!summary) {
    return <UnavailableScreen status={status} />;
  }

  const { project } = summary;
  const exportButton = canUseReports(member) && (
    <IconButton
      icon="ios-share"
      label="Export this report"
      onPress={() => navigation.navigate('ReportForm', { type: 'post_report', projectId })}
    />
  );

  return (
    <Screen title="Post Report" actions={exportButton}>
      <ScrollContent>
        <View className="flex-row items-center gap-3 pb-1">
          <ProjectCover project={project} size="medium" />
          <View className="flex-1">
            <Text variant="title" role="heading">
              {project.name}
            </Text>
            <Text variant="caption" color="muted">
              {describeProject(project)}
            </Text>
          </View>
        </View>
        {isPartial && (
          <Notice message="Some figures aren’t on this phone yet. They load when you’re connected." />
        )}
        <PostReportCharts summary={summary} />
      </ScrollContent>
    </Screen>
  );
};
