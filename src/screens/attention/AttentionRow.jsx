import { useNavigation } from '@react-navigation/native';
import { RISK_TONES } from '@postreel/functions/domain/attention/risks';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';

const RISK_ICONS = { rejected: 'replay', waiting: 'hourglass-top' };

const TYPES = {
  delivery: { icon: 'local-shipping', routeName: 'Delivery', idParam: 'deliveryId' },
  task: { icon: 'task-alt', routeName: 'Task', idParam: 'taskId' },
  drive: { icon: 'storage', routeName: 'DataAsset', idParam: 'assetId' },
  node: { icon: 'video-library', routeName: 'Project', idParam: 'nodeId' },
  project: { icon: 'movie', routeName: 'Project', idParam: 'projectId' },
};

export const AttentionRow = ({ item: { type, risk, projectId, recordId, title, subtitle } }) => {
  const navigation = useNavigation();
  const { icon, routeName, idParam } = TYPES[type];
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={RISK_ICONS[risk] ?? icon} tone={RISK_TONES[risk]} isRound />}
      onPress={() => navigation.navigate(routeName, { projectId, [idParam]: recordId })}
    />
  );
};
