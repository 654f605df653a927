import { Icon } from './Icon';
import { Row } from './Row';

const ICON_NAMES = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
};

/** `role` is `checkbox` or `radio`. */
export const CheckRow = ({ role = 'checkbox', isChecked, ...props }) => (
  <Row
    role={role}
    aria-checked={isChecked}
    trailing={
      <Icon name={ICON_NAMES[role][Number(isChecked)]} color={isChecked ? 'primary' : 'muted'} />
    }
    {...props}
  />
);
