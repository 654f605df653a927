import { useState } from 'react';
import { useSelector } from 'react-redux';
import { toggleItem } from '@postreel/functions/domain/arrays';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { selectStructureSource } from '../../store/projects/progressSelectors';
import { useProjectRecords } from '../../store/projects/useProjectRecords';

const COLLECTIONS = ['nodes', 'deliveries', 'checklistItems', 'departmentProgress'];

const STATUS_MESSAGES = {
  loading: 'Loading what to copy…',
  offline: 'What you want to copy isn’t on this phone yet. Connect once to load it.',
  failed: 'Couldn’t load what to copy. Try again later.',
};

/** Loads the records of `projectId`, which may be null, and tracks which items are unticked. */
export function useStructureSource(projectId) {
  const statusMessage = STATUS_MESSAGES[useProjectRecords(projectId, ...COLLECTIONS)];
  const records = useSelector(state => selectStructureSource(state, projectId));
  const [excludedKeys, setExcludedKeys] = useState([]);

  /** A copy of a partly loaded project would silently lack items. `field` shows the refusal. */
  function assertLoaded(field) {
    if (statusMessage) {
      throw new Refusal('not_loaded', statusMessage, { field });
    }
  }

  return {
    records,
    statusMessage,
    assertLoaded,
    excludedKeys,
    toggleKey: key => setExcludedKeys(keys => toggleItem(keys, key)),
    includeAll: () => setExcludedKeys([]),
  };
}
