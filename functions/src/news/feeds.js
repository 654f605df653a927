/** `language` is a fallback, because a regional feed covers other industries too. */
export const NEWS_FEEDS = [
  {
    source: 'Bollywood Hungama',
    url: 'https://www.bollywoodhungama.com/rss/news.xml',
    language: 'Hindi',
  },
  {
    source: 'Hindustan Times Bollywood',
    url: 'https://www.hindustantimes.com/feeds/rss/entertainment/bollywood/rssfeed.xml',
    language: 'Hindi',
  },
  {
    source: 'Hindustan Times Tamil Cinema',
    url: 'https://www.hindustantimes.com/feeds/rss/entertainment/tamil-cinema/rssfeed.xml',
    language: 'Tamil',
  },
  { source: 'Only Kollywood', url: 'https://www.onlykollywood.com/feed/', language: 'Tamil' },
  {
    source: 'Hindustan Times Telugu Cinema',
    url: 'https://www.hindustantimes.com/feeds/rss/entertainment/telugu-cinema/rssfeed.xml',
    language: 'Telugu',
  },
  { source: '123Telugu', url: 'https://www.123telugu.com/feed', language: 'Telugu' },
  { source: 'Gulte', url: 'https://www.gulte.com/feed/', language: 'Telugu' },
  {
    source: 'Indian Express Malayalam',
    url: 'https://indianexpress.com/section/entertainment/malayalam/feed/',
    language: 'Malayalam',
  },
  {
    source: 'Filmibeat Kannada',
    url: 'https://kannada.filmibeat.com/rss/feeds/filmibeat-kannada-fb.xml',
    language: 'Kannada',
  },
  {
    source: 'Oneindia Bengali Movies',
    url: 'https://bengali.oneindia.com/rss/movies-fb.xml',
    language: 'Bengali',
  },
  {
    source: 'ABP Marathi Entertainment',
    url: 'https://marathi.abplive.com/entertainment/feed',
    language: 'Marathi',
  },
  {
    source: 'ABP Punjabi Entertainment',
    url: 'https://punjabi.abplive.com/entertainment/feed',
    language: 'Punjabi',
  },
  {
    source: 'The Hindu Movies',
    url: 'https://www.thehindu.com/entertainment/movies/feeder/default.rss',
    language: null,
  },
  {
    source: 'Times of India Entertainment',
    url: 'https://timesofindia.indiatimes.com/rssfeeds/1081479906.cms',
    language: null,
  },
  {
    source: 'Indian Express Entertainment',
    url: 'https://indianexpress.com/section/entertainment/feed/',
    language: null,
  },
  { source: 'NDTV Movies', url: 'https://feeds.feedburner.com/ndtvmovies-latest', language: null },
  { source: 'Pinkvilla', url: 'https://www.pinkvilla.com/rss.xml', language: null },
  { source: 'Koimoi', url: 'https://www.koimoi.com/feed/', language: null },
  { source: 'News18 Movies', url: 'https://www.news18.com/rss/movies.xml', language: null },
  {
    source: 'Onmanorama Entertainment',
    url: 'https://www.onmanorama.com/entertainment.feeds.onmrss.xml',
    language: null,
  },
];
