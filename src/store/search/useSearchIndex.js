import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectAccessKey } from '../home/selectAccessKey';
import { selectActiveDocuments, selectActiveProjects, selectProjects } from '../projects/selectors';
import { selectDocuments } from '../sync/selectors';
import { watchState } from '../watchState';
import { createSearchIndex } from './createSearchIndex';

const indexesByStore = new WeakMap();

/** The index outlives the Search screen, until the user or their access changes. */
function getSearchIndex(store) {
  if (!indexesByStore.has(store)) {
    const searchIndex = createSearchIndex();
    const accessKey = selectAccessKey(store.getState());
    indexesByStore.set(store, searchIndex);
    const unsubscribe = store.subscribe(() => {
      if (selectAccessKey(store.getState()) !== accessKey) {
        unsubscribe();
        searchIndex.stopUpdate();
        indexesByStore.delete(store);
      }
    });
  }
  return indexesByStore.get(store);
}

const selectSources = createSelector(
  [
    selectProjects,
    state => selectActiveDocuments(state, 'nodes'),
    state => selectActiveDocuments(state, 'tasks'),
  ],
  (projects, nodes, tasks) => ({ projects, nodes, tasks }),
);

function listGroups(state) {
  const listProjectGroups = collection =>
    selectActiveProjects(state).map(project => ({
      key: `${collection}/${project.id}`,
      collection,
      documents: selectDocuments(state, collection, project.id),
      projectName: project.name,
    }));
  return [
    { key: 'projects', collection: 'projects', documents: selectProjects(state) },
    ...listProjectGroups('nodes'),
    ...listProjectGroups('tasks'),
  ];
}

/** Keeps the index current while mounted. `progress` is a new object whenever results may differ. */
export function useSearchIndex() {
  const store = useStore();
  // A change of access replaces the index, which needs a render.
  useSelector(selectAccessKey);
  const searchIndex = getSearchIndex(store);

  useEffect(() => {
    const stopWatching = watchState(store, selectSources, () =>
      searchIndex.startUpdate(listGroups(store.getState())),
    );
    return () => {
      stopWatching();
      searchIndex.stopUpdate();
    };
  }, [store, searchIndex]);

  const progress = useSyncExternalStore(searchIndex.observeProgress, searchIndex.getProgress);
  return { searchIndex, progress };
}
