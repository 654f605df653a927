export const STAGE_LABELS = {
  development: 'Development',
  pre_production: 'Pre-production',
  production: 'Production',
  post_production: 'Post-production',
  release: 'Release',
  unknown: 'Stage unknown',
};

export const LANGUAGES = [
  'Hindi',
  'Tamil',
  'Telugu',
  'Malayalam',
  'Kannada',
  'Bengali',
  'Marathi',
  'Punjabi',
  'Gujarati',
  'Bhojpuri',
  'Odia',
  'Assamese',
];

export const SHORTLIST_STATUS_LABELS = { new: 'New', contacted: 'Contacted', dropped: 'Dropped' };

export function getLanguageLabel(language) {
  return language === 'unknown' ? 'Language unknown' : language;
}
