import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { formatInstant } from '../../utils/formatInstant';

export const SourceLine = ({ brief }) => (
  <Text variant="small" color="muted" numberOfLines={1}>
    {joinParts(brief.source, formatInstant(brief.publishedAt, useSelector(selectToday)))}
  </Text>
);
