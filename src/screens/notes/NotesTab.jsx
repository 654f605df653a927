export const NotesTab = () => null;
