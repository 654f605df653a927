import { memo } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { selectMember } from '../../store/members/selectors';
import { selectActiveProjectIds, selectRecentProjects } from '../../store/projects/selectors';
import { searchActions } from '../../store/search/actions';
import { useSearchIndex } from '../../store/search/useSearchIndex';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { ActionResults } from './ActionResults';
import { ResultSection } from './ResultSection';

const MAX_RESULT_COUNT = 30;

export const SearchResults = memo(({ query, onClear }) => {
  const status = useCoreStatus('nodes', 'tasks');
  const member = useSelector(selectMember);
  const recentProjects = useSelector(selectRecentProjects);
  const { searchIndex, progress } = useSearchIndex();
  const hasProjects = useSelector(state => selectActiveProjectIds(state).length > 0);
  const actions = searchActions(query, member).filter(
    action => hasProjects || !action.needsProject,
  );
  const [projects, ...otherSections] =
    query === ''
      ? [{ collection: 'projects', title: 'Recent projects', entries: recentProjects }]
      : searchIndex.searchDocuments(query, MAX_RESULT_COUNT);
  const filledSections = otherSections.filter(section => section.entries.length > 0);

  if (projects.entries.length + actions.length + filledSections.length === 0) {
    return progress.isComplete && status !== 'loading' ? (
      <EmptyState
        icon="search-off"
        title="No matches"
        message={`Nothing in your projects, episodes, tasks or actions matches “${query}”.`}
        action={{ label: 'Start over', onPress: onClear }}
      />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      {projects.entries.length > 0 && <ResultSection {...projects} />}
      {actions.length > 0 && <ActionResults actions={actions} />}
      {filledSections.map(section => (
        <ResultSection key={section.collection} {...section} />
      ))}
    </>
  );
});
