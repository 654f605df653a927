import { classifyNewsItem } from './classifyNewsItem.js';
import { findFilmTitle } from './findFilmTitle.js';

test.each([
  ['development', 'Veteran director in talks for a spy thriller'],
  ['development', 'Title teaser of ‘Ooru’ unveiled'],
  ['pre_production', '‘Ooru’ to go on floors in June'],
  ['pre_production', '‘Ooru’ shooting starts next month'],
  ['pre_production', '‘Ooru’ launched with a pooja ceremony'],
  ['production', '‘Ooru’ goes on floors'],
  ['production', '‘Ooru’ starts shooting, release in March'],
  ['production', '‘Ooru’ wraps its Goa schedule'],
  ['production', 'Heroine completes her portions for ‘Ooru’'],
  ['production', '‘Ooru’ is not shelved, shoot resumes'],
  ['production', 'మూడో షెడ్యూల్ మొదలు'],
  ['post_production', '‘Ooru’ wraps its final schedule'],
  ['post_production', '‘Ooru’ release postponed due to pending VFX'],
  ['post_production', 'Lead actor begins dubbing for ‘Ooru’'],
  ['release', '‘Ooru’ review: the VFX shine'],
  ['release', 'Makers announce release date of their next film'],
  ['unknown', '‘Ooru’ shelved a week before it was to go on floors'],
  ['unknown', 'Throwback: on the sets of ‘Ooru’'],
  ['unknown', 'Reality show begins shooting'],
  ['unknown', 'Hollywood sequel wraps filming'],
  ['unknown', 'Actor wears a wrap dress for a photo shoot'],
  ['unknown', ''],
])('gives the stage %s to "%s"', (expectedStage, title) => {
  expect(classifyNewsItem({ title }).stage).toBe(expectedStage);
});

test('prefers an ongoing shoot in the description to a release date in the title', () => {
  const item = { title: '‘Ooru’ gets a release date', description: 'It is being shot in Goa.' };
  expect(classifyNewsItem(item).stage).toBe('production');
});

test('ignores the stage of a star’s other film', () => {
  const item = {
    title: 'Star locks a director',
    description: 'The actor, who is currently shooting in Goa, agreed.',
  };
  expect(classifyNewsItem(item).stage).toBe('development');
});

test.each([
  ['Malayalam', 'Mohanlal’s next begins', 'Hindi'],
  ['Tamil', 'Suriya46 begins', null],
  ['Telugu', 'S.S. Rajamouli casts Priyanka Chopra', null],
  ['Hindi', 'Vijay Varma signs a thriller', null],
  ['Hindi', 'Dhanush signs a Hindi film', null],
  ['Hindi', 'Hindi remake of Tamil film announced', null],
  ['Kannada', 'Yash film to release in Hindi, Tamil and Telugu', null],
  ['Bengali', 'Tollywood gathers in Kolkata', null],
  ['Marathi', 'नव्या चित्रपटाची घोषणा', null],
  ['Tamil', 'Newcomer signs a thriller', 'Tamil'],
  ['unknown', 'Vikram Mehta visits Tamil Nadu', null],
  ['unknown', 'A toxic workplace on screen', null],
])('gives the language %s to "%s" from a feed in %s', (expectedLanguage, title, feedLanguage) => {
  expect(classifyNewsItem({ title, description: '', feedLanguage }).language).toBe(
    expectedLanguage,
  );
});

test.each([
  ["It's a wrap for Ira's 'Aakhri Local'", 'Aakhri Local'],
  ['‘I was scared’, says the star of ‘Ooru’', 'Ooru'],
  ['Aakhri Local box office day 3', 'Aakhri Local'],
  ['Ira begins shooting for Aakhri Local in Bhopal', 'Aakhri Local'],
  ['Ira begins shooting for Tarun Oberai’s next', null],
  ['Director signs a thriller', null],
])('finds in "%s" the film title %s', (title, expectedTitle) => {
  expect(findFilmTitle({ title, description: '' })).toBe(expectedTitle);
});
