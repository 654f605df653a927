export const STAGE_APPEARANCES = {
  development: { icon: 'edit-note', tone: 'neutral' },
  pre_production: { icon: 'event-note', tone: 'warning' },
  production: { icon: 'videocam', tone: 'info' },
  post_production: { icon: 'tune', tone: 'review' },
  release: { icon: 'theaters', tone: 'success' },
  unknown: { icon: 'newspaper', tone: 'neutral' },
};

export const SHORTLIST_STATUS_TONES = { new: 'info', contacted: 'success', dropped: 'neutral' };
