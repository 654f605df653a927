import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SHORTLIST_STATUS_LABELS } from '@postreel/functions/domain/news/labels';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { getLabelOptions } from '../../components/form/options';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { selectShortlistEntries } from '../../store/news/selectors';
import { ShortlistCard } from './ShortlistCard';
import { ShortlistSheet } from './ShortlistSheet';

const STATUS_OPTIONS = [{ value: null, label: 'All' }, ...getLabelOptions(SHORTLIST_STATUS_LABELS)];

export const ShortlistTab = ({ status, onOpenFeed }) => {
  const entries = useSelector(selectShortlistEntries);
  const [statusFilter, setStatusFilter] = useState(null);
  const [editedEntry, setEditedEntry] = useState(null);
  const hasEntries = entries.length > 0;

  const placeholder = hasEntries ? (
    <EmptyState
      icon="filter-list-off"
      title="Nothing here"
      message={`No opportunity is marked ${SHORTLIST_STATUS_LABELS[statusFilter]}.`}
      action={{ label: 'Show all', onPress: () => setStatusFilter(null) }}
    />
  ) : (
    <Placeholder
      status={status}
      icon="bookmark-border"
      title="Nothing shortlisted"
      message="Open a story and shortlist it to keep track of work you want to pitch for."
      action={{ label: 'Read the feed', onPress: onOpenFeed }}
    />
  );

  return (
    <>
      {hasEntries && (
        <ChipRow
          label="Filter by status"
          options={STATUS_OPTIONS}
          value={statusFilter}
          onChange={setStatusFilter}
        />
      )}
      <List
        items={entries.filter(entry => !statusFilter || entry.status === statusFilter)}
        renderItem={({ item }) => <ShortlistCard entry={item} onEdit={setEditedEntry} />}
        placeholder={placeholder}
      />
      {editedEntry && (
        <ShortlistSheet
          newsId={editedEntry.id}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
};
