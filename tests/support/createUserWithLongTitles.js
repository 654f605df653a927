import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { addTask } from './tasks.js';

// Chromium picks the fallback font by the first letter, and picks one without Tamil for some.
const TAMIL_TITLE = 'மழைக்கால நாடாக்கள் தமிழ் டப்பிங் '.repeat(3).slice(0, 80);

/** An admin whose recent project and overdue task each have an 80-character Tamil title. */
export async function createUserWithLongTitles() {
  const studio = await createStudio({ admin: { displayName: 'Venkatanarasimhan Iyer' } });
  const { admin } = studio;
  const project = await addProject(studio, { name: TAMIL_TITLE });
  await addTask(admin, project, admin, { title: TAMIL_TITLE, dueDate: getRelativeDate(-2) });
  await studio.writeDocument('recentProjects', {
    id: `${admin.uid}_${project.id}`,
    projectId: project.id,
    uid: admin.uid,
    openedAt: Date.now(),
  });
  return admin;
}
