import { Icon } from '../Icon';
import { Row } from '../Row';
import { Sheet } from './Sheet';

/** `actions` are `{ label, icon, description?, isDestructive?, onPress }`; falsy ones are skipped. */
export const ActionSheet = ({ title, actions, onClose }) => {
  const runAction = action => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.filter(Boolean).map(action => (
        <Row
          key={action.label}
          title={action.label}
          subtitle={action.description}
          titleColor={action.isDestructive ? 'on-danger' : 'text'}
          leading={<Icon name={action.icon} color={action.isDestructive ? 'on-danger' : 'muted'} />}
          trailing={null}
          onPress={() => runAction(action)}
        />
      ))}
    </Sheet>
  );
};
