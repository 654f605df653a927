const TIME = String.raw`\d{1,3}(?:[:;]\d{2}){1,3}(?:[.,]\d{1,3})?`;
const TIMECODE = String.raw`${TIME}(?:\s?(?:[-–—]|to)\s?${TIME})?`;
const LIST_MARKER_PATTERN = /^(?:[-–—*•]|\d{1,3}[.)])(?:\s+|$)/;
const TIMECODE_PATTERN = new RegExp(
  String.raw`^(?:(?:TC|at|@)[\s:]*)?[[(]?(${TIMECODE})[\])]?(?:[\s:,|–—-]+|$)`,
  'i',
);

function parseLine(line) {
  const match = line.match(TIMECODE_PATTERN);
  return { timecode: match?.[1] ?? '', text: line.slice(match?.[0].length ?? 0) };
}

/** One `{ timecode, text }` for each line. A timecode alone on its line belongs to the next line. */
export function parseQcNotes(pastedText) {
  const lines = pastedText
    .split(/[\r\n]+/)
    .map(line => line.trim().replace(/\s+/g, ' ').replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean);
  const notes = [];
  lines.map(parseLine).forEach(note => {
    const previousNote = notes[notes.length - 1];
    if (previousNote?.text === '' && note.timecode === '') {
      previousNote.text = note.text;
    } else {
      notes.push(note);
    }
  });
  return notes;
}

export function formatQcNote({ timecode, text }) {
  return `${timecode} ${text}`.trim();
}

export function formatQcNotes(notes) {
  return notes.map(formatQcNote).join('\n');
}

/** Gives each of `notes` an id. An unchanged note keeps its id, so that its task stays linked. */
export function assignQcNoteIds(notes, previousNotes, createNoteId) {
  const idsByLine = new Map(previousNotes.map(note => [formatQcNote(note), note.id]));
  return notes.map(note => {
    const id = idsByLine.get(formatQcNote(note)) ?? createNoteId();
    idsByLine.delete(formatQcNote(note));
    return { id, ...note };
  });
}
