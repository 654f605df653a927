import { listTotalsBy } from '@postreel/functions/domain/workHours/totals';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { ProjectTotals } from './ProjectTotals';

export const ProjectTotalsCard = ({ title, entries }) =>
  entries.length > 0 && (
    <Card className="gap-1 px-3.5 pb-2.5 pt-3.5">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <ProjectTotals totals={listTotalsBy(entries, 'projectId')} />
    </Card>
  );
