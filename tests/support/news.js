export function buildNewsItem(overrides) {
  return {
    id: 'local',
    title: '‘Aakhri Local’ begins filming',
    description: 'The thriller is shooting in Bhopal.',
    url: 'https://news.example/local',
    source: 'Reel Daily',
    language: 'Hindi',
    stage: 'production',
    filmTitle: 'Aakhri Local',
    publishedAt: Date.now(),
    ...overrides,
  };
}
