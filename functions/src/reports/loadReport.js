import { splitIntoChunks } from '../../domain/arrays.js';
import { isLiveDocument } from '../../domain/changes.js';
import { hasProject } from '../../domain/permissions.js';
import { createNotFoundRefusal } from '../../domain/Refusal.js';
import { getReportScope } from '../../domain/reports/access.js';
import { buildReport } from '../../domain/reports/buildReport.js';
import { assertReportSize } from '../../domain/reports/limits.js';
import { listReportQueries } from '../../domain/reports/listReportQueries.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { buildQuery, queryDocuments, readDocument } from '../documents.js';

const MAX_IN_FILTER_SIZE = 30;

async function loadProjects(caller, { type, projectId }) {
  if (projectId !== null) {
    const project = await readDocument(caller, 'projects', projectId);
    if (!isLiveDocument(project)) {
      throw createNotFoundRefusal();
    }
    return [project];
  }
  // Past hours and deliveries still count after archiving, but an archived project has no status.
  const hasArchivedProjects = type === 'hours' || type === 'deliveries';
  return (await queryDocuments(caller, 'projects')).filter(
    project =>
      isLiveDocument(project) &&
      hasProject(caller.member, project.id) &&
      (hasArchivedProjects || project.status !== 'archived'),
  );
}

function buildQueries(caller, filtersByCollection, projects) {
  const idChunks = splitIntoChunks(
    projects.map(project => project.id),
    MAX_IN_FILTER_SIZE,
  );
  return Object.entries(filtersByCollection).flatMap(([collection, filters]) =>
    idChunks.map(projectIds => ({
      collection,
      query: buildQuery(caller, collection, [['projectId', 'in', projectIds], ...filters]),
    })),
  );
}

/** Nodes are labels of other rows, and each project has a limited number, so they do not count. */
async function countRecords(queries) {
  const snapshots = await Promise.all(
    queries
      .filter(({ collection }) => collection !== 'nodes')
      .map(({ query }) => query.count().get()),
  );
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
}

async function readRecords(queries, collections) {
  const documents = Object.fromEntries(collections.map(collection => [collection, []]));
  await Promise.all(
    queries.map(async ({ collection, query }) => {
      // A snapshot takes several times the memory of its data, so none is kept.
      for await (const snapshot of query.stream()) {
        const document = readSnapshot(snapshot);
        if (isLiveDocument(document)) {
          documents[collection].push(document);
        }
      }
    }),
  );
  return documents;
}

/** Builds the report of a permitted `request` from saved data. `format` is null for a preview. */
export async function loadReport(caller, request, format) {
  const scope = getReportScope(caller.member, request.type);
  const projects = await loadProjects(caller, request);
  const filtersByCollection = listReportQueries(caller.member, request, scope);
  const queries = buildQueries(caller, filtersByCollection, projects);
  assertReportSize({ type: request.type, format, recordCount: await countRecords(queries) });
  const [organization, members, documents] = await Promise.all([
    readDocument(caller, 'organizations', caller.orgId),
    scope.sections.includes('work_hours') ? queryDocuments(caller, 'members') : [],
    readRecords(queries, Object.keys(filtersByCollection)),
  ]);
  const source = { organization, members, projects, documents };
  return { ...buildReport({ request, scope, source, now: Date.now() }), scope };
}
