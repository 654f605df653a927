import { groupBy, sortBy } from '../arrays.js';
import { formatDeliveryCount } from '../deliveries/describeDelivery.js';
import { formatCount } from '../format.js';
import { hasProject } from '../permissions.js';
import { loadActiveProject } from '../projects/access.js';
import { normalizeName } from '../schemas.js';
import { quoteCell } from './cellValues.js';
import { buildOutcome, countOutcomes } from './outcomes.js';
import { planDeliveries } from './planDeliveries.js';
import { planDrives } from './planDrives.js';

const PLANNERS = { deliveries: planDeliveries, drives: planDrives };

async function listProjects(context) {
  if (context.payload.projectId) {
    return [await loadActiveProject(context)];
  }
  const projects = await context.reader.listDocuments('projects', []);
  return projects.filter(
    project => project.status !== 'archived' && hasProject(context.member, project.id),
  );
}

/** Sets the row's `project`, or its `error`. A hidden project gets the same error as an unknown one. */
function assignProject(row, projectsByName, chosenProject) {
  const name = row.values.project;
  const matches = name
    ? (projectsByName.get(normalizeName(name)) ?? [])
    : [chosenProject].filter(Boolean);
  if (matches.length === 1) {
    return { ...row, project: matches[0] };
  }
  if (chosenProject) {
    return {
      ...row,
      error: `Belongs to ${quoteCell(name)}. To import it here, clear the Project column`,
    };
  }
  if (!name) {
    return { ...row, error: 'Project is empty' };
  }
  const cause = matches.length > 1 ? 'Several projects are' : 'None of your active projects is';
  return { ...row, error: `${cause} called ${quoteCell(name)}` };
}

function buildActivity(kind, project, outcomes) {
  const { new: newCount, updated: updatedCount } = countOutcomes(outcomes);
  const count = newCount + updatedCount;
  return {
    projectId: project.id,
    section: kind === 'drives' ? 'data_centre' : 'project',
    summary: `imported ${kind === 'drives' ? formatCount(count, 'drive') : formatDeliveryCount(count)}`,
    details: { newCount, updatedCount },
  };
}

async function planProject(context, project, rows) {
  const { kind } = context.payload;
  const { outcomes, changes, newEpisodeCount } = await PLANNERS[kind](context, project, rows);
  return {
    id: context.mutationId,
    outcomes,
    newEpisodeCount,
    changes: [...changes, ...outcomes.flatMap(outcome => outcome.changes)],
    activity: buildActivity(kind, project, outcomes),
  };
}

/**
 * Computes what importing `rows` does, without writing. Each row is `{ rowNumber, title, texts }`
 * with `values` or an `error`. `context` is a mutation's, plus `hashKey`.
 * Returns the `outcomes` by row number, and a plan for each project that changes.
 */
export async function planImport(context, rows) {
  const projects = await listProjects(context);
  const projectsByName = groupBy(projects, project => normalizeName(project.name));
  const chosenProject = context.payload.projectId ? projects[0] : null;
  const assignedRows = rows.map(row =>
    row.error ? row : assignProject(row, projectsByName, chosenProject),
  );
  const rowsByProject = groupBy(
    assignedRows.filter(row => !row.error),
    row => row.project,
  );
  const plans = [];
  for (const [project, projectRows] of rowsByProject) {
    const mutationId = `${context.mutationId}-${plans.length}`;
    plans.push(await planProject({ ...context, mutationId }, project, projectRows));
  }
  const faults = assignedRows
    .filter(row => row.error)
    .map(row => buildOutcome(row, 'faulty', row.error));
  return {
    outcomes: sortBy(
      [...faults, ...plans.flatMap(plan => plan.outcomes)],
      outcome => outcome.rowNumber,
    ),
    plans: plans.filter(plan => plan.changes.length > 0),
  };
}
