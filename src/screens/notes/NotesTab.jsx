import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { noteBodySchema } from '@postreel/functions/domain/notes/schemas';
import { AddButton } from '../../components/AddButton';
import { TextFormSheet } from '../../components/form/TextFormSheet';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { EditMenu } from '../../components/sheets/EditMenu';
import { useMutation } from '../../components/useMutation';
import { selectIsProjectActive, selectNotes } from '../../store/projects/nodeSelectors';
import { useProjectRecords } from '../../store/projects/useProjectRecords';
import { selectUid } from '../../store/session/sessionSlice';
import { submitMutation } from '../../store/sync/thunks';
import { NoteCard } from './NoteCard';

const buildNewNote = () => ({ id: createId(), isNew: true });

/** With `isCreating`, the tab opens with the form for a new note. */
export const NotesTab = ({ projectId, nodeId, isCreating }) => {
  const dispatch = useDispatch();
  const applyMutation = useMutation();
  const status = useProjectRecords(projectId, 'notes');
  const notes = useSelector(state => selectNotes(state, projectId, nodeId));
  const canWrite = useSelector(state => selectIsProjectActive(state, projectId));
  const uid = useSelector(selectUid);
  const [menuNote, setMenuNote] = useState(null);
  const [editedNote, setEditedNote] = useState(isCreating && canWrite ? buildNewNote : null);
  const addAction = { label: 'New note', onPress: () => setEditedNote(buildNewNote()) };

  const saveNote = body => {
    const payload = { projectId, noteId: editedNote.id, body };
    return dispatch(
      editedNote.isNew
        ? submitMutation('createNote', { ...payload, nodeId })
        : submitMutation('updateNote', payload),
    );
  };

  return (
    <>
      <List
        items={notes}
        renderItem={({ item }) => (
          <NoteCard
            note={item}
            onOpenMenu={canWrite && item.authorUid === uid && (() => setMenuNote(item))}
          />
        )}
        placeholder={
          <Placeholder
            status={status}
            icon="sticky-note-2"
            title="No notes yet"
            message="Keep decisions, specs and client feedback where the team can find them."
            action={canWrite && addAction}
          />
        }
      />
      {canWrite && (notes.length > 0 || status !== 'ready') && <AddButton {...addAction} />}
      {menuNote && (
        <EditMenu
          title="Your note"
          noun="note"
          onEdit={() => setEditedNote(menuNote)}
          onDelete={() => applyMutation('deleteNote', { projectId, noteId: menuNote.id })}
          onClose={() => setMenuNote(null)}
        />
      )}
      {editedNote && (
        <TextFormSheet
          title={editedNote.isNew ? 'New note' : 'Edit note'}
          name="body"
          label="Note"
          multiline
          schema={noteBodySchema}
          initialValue={editedNote.body}
          onSave={saveNote}
          onClose={() => setEditedNote(null)}
        />
      )}
    </>
  );
};
