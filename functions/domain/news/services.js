/** The post services that a production usually buys at each stage. */
export const STAGE_SERVICES = {
  development: {
    advice: 'No vendor is chosen yet. A good time to introduce the studio.',
    services: ['Post budgeting', 'Concept art', 'Pitch reel', 'Title announcement video'],
  },
  pre_production: {
    advice: 'The post workflow and the main vendors are being chosen now.',
    services: ['Previs', 'VFX breakdown and bid', 'Camera tests and LUTs', 'DIT and data plan'],
  },
  production: {
    advice: 'Footage is arriving, and finishing work may still be open.',
    services: ['Dailies', 'Data backup', 'Offline edit', 'On-set VFX supervision', 'Teaser cut'],
  },
  post_production: {
    advice: 'Finishing is under way. Ask about overflow and rush work.',
    services: ['Edit', 'Dubbing', 'VFX', 'DI and grade', 'Sound design', 'Final mix'],
  },
  release: {
    advice: 'The film is finished or nearly so. Versions and masters come next.',
    services: ['DCP', 'Subtitles', 'Language dubs', 'Promos', 'OTT masters and QC', 'Archive'],
  },
};
