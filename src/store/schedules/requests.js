import { getWeekStart } from '@postreel/functions/domain/dates';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { getOverlapFilters } from '@postreel/functions/domain/schedules/intervals';
import { getDaysInterval } from './localTime';

export const RESOURCES_REQUEST = { collection: 'resources', mode: 'delta' };

// Every screen asks for whole weeks, so that Home, Studio and Schedules share their listeners.
function getWeekFilters(date) {
  return getOverlapFilters(getDaysInterval(getWeekStart(date), 7));
}

/** `permittedProjectIds` is undefined for a member who has every project. */
export function getWeekBookingsRequest(date, permittedProjectIds) {
  return {
    collection: 'bookings',
    mode: 'snapshot',
    projectIds: permittedProjectIds && [NO_PROJECT, ...permittedProjectIds],
    filters: getWeekFilters(date),
    changeFilters: [],
  };
}

export function getBusyIntervalsRequest(filters) {
  return { collection: 'busyIntervals', mode: 'snapshot', filters };
}

export function getWeekBusyIntervalsRequest(date) {
  return { ...getBusyIntervalsRequest(getWeekFilters(date)), changeFilters: [] };
}

/** One booking, whatever its date. */
export function getBookingRequest(projectId, bookingId) {
  return {
    collection: 'bookings',
    mode: 'snapshot',
    projectIds: [projectId],
    filters: [['id', '==', bookingId]],
  };
}
