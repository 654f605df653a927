import { DELIVERY_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Pill } from '../../components/Pill';
import { DELIVERY_STATUS_TONES } from '../../theme/tones';

export const StatusPill = ({ status }) => (
  <Pill label={DELIVERY_STATUS_LABELS[status]} tone={DELIVERY_STATUS_TONES[status]} />
);
