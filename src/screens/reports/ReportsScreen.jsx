import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getReportTypes } from '@postreel/functions/domain/reports/access';
import { REPORT_TYPE_LABELS } from '@postreel/functions/domain/reports/schemas';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Tile, TileGrid } from '../../components/TileGrid';
import { selectMember } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { useReportHistory } from '../../store/reports/useReportHistory';
import { HistoryRow } from './HistoryRow';
import { REPORT_TYPE_DETAILS } from './reportTypes';

const TypeCard = ({ type, onPress }) => {
  const { icon, tone, description } = REPORT_TYPE_DETAILS[type];
  return (
    <Tile
      title={REPORT_TYPE_LABELS[type]}
      subtitle={description}
      icon={icon}
      tone={tone}
      onPress={onPress}
    />
  );
};

export const ReportsScreen = ({ navigation, route }) => {
  const member = useSelector(selectMember);
  const projectId = route.params?.projectId;
  const project = useSelector(state => selectProject(state, projectId));
  const { reports, status } = useReportHistory();

  const openForm = type => navigation.navigate('ReportForm', { type, projectId });

  const header = (
    <View className="gap-2 pb-1">
      <TileGrid>
        {getReportTypes(member).map(type => (
          <TypeCard key={type} type={type} onPress={() => openForm(type)} />
        ))}
      </TileGrid>
      <SectionHeader title="History" />
    </View>
  );

  return (
    <Screen title={project ? `Reports · ${project.name}` : 'Reports'}>
      <List
        items={projectId ? reports.filter(report => report.projectId === projectId) : reports}
        renderItem={({ item }) => <HistoryRow key={item.id} report={item} />}
        header={header}
        placeholder={
          <Placeholder
            status={status}
            icon="ios-share"
            title="No exports yet"
            message="Each PDF and CSV that you export stays here, ready to share again."
          />
        }
      />
    </Screen>
  );
};
