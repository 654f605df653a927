import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  checklistLinesSchema,
  checklistTextSchema,
} from '@postreel/functions/domain/checklists/schemas';
import { createId } from '@postreel/functions/domain/ids';
import { AddButton } from '../../components/AddButton';
import { TextFormSheet } from '../../components/form/TextFormSheet';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { EditMenu } from '../../components/sheets/EditMenu';
import { useMutation } from '../../components/useMutation';
import { selectCanManageProject, selectChecklistItems } from '../../store/projects/nodeSelectors';
import { useProjectRecords } from '../../store/projects/useProjectRecords';
import { submitMutation } from '../../store/sync/thunks';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistSummary } from './ChecklistSummary';
import { NodeChecklistRow } from './NodeChecklistRow';
import { useNodeChecklists } from './useNodeChecklists';

/** With `isCreating`, the tab opens with the form for new items. */
export const ChecklistTab = ({ projectId, nodeId, isCreating }) => {
  const dispatch = useDispatch();
  const applyMutation = useMutation();
  const status = useProjectRecords(projectId, 'checklistItems');
  const items = useSelector(state => selectChecklistItems(state, projectId, nodeId));
  const nodeChecklists = useNodeChecklists(projectId, nodeId);
  const rows = [...items, ...nodeChecklists];
  const canManage = useSelector(state => selectCanManageProject(state, projectId));
  const [newIdPrefix, setNewIdPrefix] = useState(isCreating && canManage ? createId : null);
  const [menuItem, setMenuItem] = useState(null);
  const [editedItem, setEditedItem] = useState(null);
  const addAction = { label: 'Add items', onPress: () => setNewIdPrefix(createId()) };

  const createItems = texts =>
    dispatch(
      submitMutation('createChecklistItems', { projectId, nodeId, idPrefix: newIdPrefix, texts }),
    );
  const updateItem = text =>
    dispatch(submitMutation('updateChecklistItem', { projectId, itemId: editedItem.id, text }));

  return (
    <>
      <List
        items={rows}
        getItemType={row => (row.node ? 'node' : 'item')}
        hasGaps={false}
        header={items.length > 0 && <ChecklistSummary items={items} />}
        renderItem={({ item, index }) =>
          item.node ? (
            <NodeChecklistRow {...item} isFirst={index === items.length} />
          ) : (
            <ChecklistRow item={item} onOpenMenu={canManage && (() => setMenuItem(item))} />
          )
        }
        placeholder={
          <Placeholder
            status={status}
            icon="checklist"
            title="Nothing to check yet"
            message="A checklist shows what must be true before delivery, and who confirmed it."
            action={canManage && addAction}
          />
        }
      />
      {canManage && (rows.length > 0 || status !== 'ready') && <AddButton {...addAction} />}
      {newIdPrefix && (
        <TextFormSheet
          title="Add checklist items"
          submitLabel="Add"
          name="texts"
          label="Items"
          hint="One on each line. You can paste a list."
          multiline
          schema={checklistLinesSchema}
          onSave={createItems}
          onClose={() => setNewIdPrefix(null)}
        />
      )}
      {menuItem && (
        <EditMenu
          title={menuItem.text}
          noun="item"
          onEdit={() => setEditedItem(menuItem)}
          onDelete={() => applyMutation('deleteChecklistItem', { projectId, itemId: menuItem.id })}
          onClose={() => setMenuItem(null)}
        />
      )}
      {editedItem && (
        <TextFormSheet
          title="Edit item"
          name="text"
          label="Item"
          schema={checklistTextSchema}
          initialValue={editedItem.text}
          onSave={updateItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
};
