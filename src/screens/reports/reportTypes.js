export const REPORT_TYPE_DETAILS = {
  project_status: {
    icon: 'insights',
    tone: 'info',
    description: 'The weekly update for a client',
    periodHint: 'The report shows today’s state, and what changed between these dates.',
  },
  deliveries: {
    icon: 'local-shipping',
    tone: 'review',
    description: 'What is due, sent and accepted',
    periodHint: 'The report lists the deliveries that are due between these dates.',
  },
  hours: {
    icon: 'timer',
    tone: 'success',
    description: 'Time by person and project',
    periodHint: 'The report lists the time logged between these dates.',
  },
  post_report: {
    icon: 'summarize',
    tone: 'danger',
    description: 'The studio’s own summary',
    periodHint: 'Hours are counted between these dates. Everything else is as of today.',
  },
};
