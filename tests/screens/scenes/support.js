import { createStudio } from '../../../dev/studio/createStudio.js';
import { fillField, tapButton } from '../../e2e/actions.js';
import { denyPhotoAccess, pickPhotos } from '../../e2e/photos.js';

const TICKETS = [
  {
    subject: 'Hours report is missing Saturday',
    body: 'I exported last week’s hours for Kaveri Road, and the Saturday shift is not in the PDF.',
    status: 'open',
  },
  {
    subject: 'மழைக்கால நாடாக்கள் தொடரின் மூன்றாம் அத்தியாயத்தின் ஒலிக்கலவை கோப்பு திறக்கவில்லை',
    body: 'Sorted after we signed in again. Thank you.',
    status: 'closed',
  },
];

async function createTicketAuthor() {
  const { admin, writeDocument } = await createStudio();
  for (const ticket of TICKETS) {
    await writeDocument('supportTickets', { ...ticket, uid: admin.uid, screenshotKey: null });
  }
  return admin;
}

async function fillRequest(page) {
  await fillField(page, 'Subject', TICKETS[0].subject);
  await fillField(page, 'Message', TICKETS[0].body);
  await tapButton(page, 'Add screenshot');
  await pickPhotos(page);
}

export const scenes = [
  { name: 'empty', path: '/support', readyText: 'How can we help?' },
  { name: 'list', path: '/support', user: createTicketAuthor, readyText: 'Close request' },
  { name: 'form', path: '/support/new', prepare: fillRequest, readyText: 'Remove screenshot' },
  {
    name: 'photo-source',
    path: '/support/new',
    prepare: page => tapButton(page, 'Add screenshot'),
    readyText: 'Take a photo',
  },
  {
    name: 'photo-denied',
    changesDevice: true,
    path: '/support/new',
    prepare: async page => {
      await denyPhotoAccess(page);
      await tapButton(page, 'Add screenshot');
      await tapButton(page, 'Take a photo');
    },
    readyText: 'Camera access is off',
  },
  {
    name: 'photo-viewer',
    path: '/support/new',
    prepare: async page => {
      await fillRequest(page);
      await tapButton(page, 'View screenshot');
    },
    readyText: /^Photo$/,
  },
];
