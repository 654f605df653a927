import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../components/sheets/ActionSheet';

export const AddDeliveriesSheet = ({ projectId, nodeId, onClose }) => {
  const navigation = useNavigation();
  const actions = [
    {
      label: 'New delivery',
      icon: 'add',
      description: 'One file or package',
      onPress: () => navigation.navigate('DeliveryForm', { projectId, nodeId }),
    },
    {
      label: 'Delivery matrix',
      icon: 'grid-view',
      description: 'Every language, duration and aspect ratio',
      onPress: () => navigation.navigate('DeliveryMatrix', { projectId, nodeId }),
    },
    {
      label: 'Import a spreadsheet',
      icon: 'upload-file',
      description: 'From Excel, CSV or pasted cells',
      onPress: () => navigation.navigate('Import', { kind: 'deliveries', projectId, nodeId }),
    },
  ];
  return <ActionSheet title="Add deliveries" actions={actions} onClose={onClose} />;
};
