export { createProject } from './createProject.js';
export { openProject } from './openProject.js';
export { setDepartmentPercent } from './setDepartmentPercent.js';
