import { useMemo, useState } from 'react';
import { groupBy } from '@postreel/functions/domain/arrays';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { useAttentionItems } from '../../store/attention/useAttentionItems';
import { AttentionRow } from './AttentionRow';

const RISK_LABELS = {
  rejected: 'Rejected',
  overdue: 'Overdue',
  waiting: 'Waiting',
  due_soon: 'Due soon',
};

function renderItem({ item }) {
  return (
    <Card className="px-3.5 py-0.5">
      <AttentionRow item={item} />
    </Card>
  );
}

export const AttentionScreen = () => {
  const { items, status } = useAttentionItems();
  const [selectedRisk, setSelectedRisk] = useState(null);
  const itemsByRisk = useMemo(() => groupBy(items, item => item.risk), [items]);
  // A filter whose last item is resolved has no chip, so the list returns to all items.
  const risk = itemsByRisk.has(selectedRisk) ? selectedRisk : null;
  const options = [
    { value: null, label: `All ${items.length}` },
    ...[...itemsByRisk].map(([value, riskItems]) => ({
      value,
      label: `${RISK_LABELS[value]} ${riskItems.length}`,
    })),
  ];

  return (
    <Screen title="Needs attention">
      {itemsByRisk.size > 1 && (
        <ChipRow label="Show" options={options} value={risk} onChange={setSelectedRisk} />
      )}
      <List
        key={risk}
        items={itemsByRisk.get(risk) ?? items}
        renderItem={renderItem}
        placeholder={
          <Placeholder
            status={status}
            icon="verified"
            title="All on track"
            message="Anything rejected, overdue or kept waiting appears here."
          />
        }
      />
    </Screen>
  );
};
