import { z } from 'zod';
import { createOptionalTextSchema, normalizeName } from '../schemas.js';
import { departmentsSchema, MAX_DEPARTMENT_NAME_LENGTH } from './schemas.js';

export const SUGGESTED_DEPARTMENTS = {
  Film: [
    'Edit',
    'Dubbing',
    'VFX',
    'DI',
    'Background Score',
    'Sound',
    'Titles & Subtitles',
    'Mastering',
  ],
  Series: [
    'Edit',
    'VFX',
    'Conform',
    'Grade',
    'Sound',
    'Dubbing',
    'Music',
    'Mix',
    'Localisation',
    'QC',
  ],
  TVC: ['Offline', 'Grade', 'Online', 'Graphics', 'Music', 'Voice-over', 'Mix', 'Adaptations'],
  Animation: [
    'Storyboard',
    'Animatic',
    'Layout',
    'Animation',
    'Lighting',
    'FX',
    'Compositing',
    'Edit',
    'Sound',
  ],
};

/** `departmentDraft` is a name that was typed and not added yet. It is saved with the others. */
export const departmentsFormSchema = z.strictObject({
  departments: departmentsSchema,
  departmentDraft: createOptionalTextSchema(MAX_DEPARTMENT_NAME_LENGTH),
});

export function isSameName(left, right) {
  return normalizeName(left) === normalizeName(right);
}

/** The `names` that are not among `otherNames`. */
export function subtractNames(names, otherNames) {
  const otherKeys = new Set(otherNames.map(normalizeName));
  return names.filter(name => !otherKeys.has(normalizeName(name)));
}

export function mergeNames(names, otherNames) {
  return [...names, ...subtractNames(otherNames, names)];
}

export function getDepartmentNames({ departments, departmentDraft }) {
  return mergeNames(departments, [departmentDraft.trim()].filter(Boolean));
}
