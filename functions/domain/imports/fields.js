function buildField(name, label, headerWords, { isRequired = false } = {}) {
  return { name, label, isRequired, headerWords: headerWords.split(', ') };
}

const REQUIRED = { isRequired: true };
const PROJECT_FIELD = buildField(
  'project',
  'Project',
  'project, project name, project title, show',
);

/** The columns of each kind of import. `headerWords` are normalized, with the best match first. */
export const IMPORT_FIELDS = {
  deliveries: [
    buildField(
      'episode',
      'Episode',
      'episode, ep, eps, epi, episode number, ep number, reel, branch',
    ),
    buildField(
      'title',
      'Title',
      'deliverable, deliverables, deliverable name, delivery title, delivery name, title, delivery, item, asset, element, name, description',
      REQUIRED,
    ),
    buildField(
      'format',
      'Format',
      'format, spec, specs, specification, file format, delivery format, codec',
    ),
    buildField(
      'recipient',
      'Recipient',
      'recipient, deliver to, delivered to, send to, sent to, to, destination, client, platform, vendor',
    ),
    buildField(
      'dueDate',
      'Due date',
      'due date, due, deadline, due on, due by, date due, delivery date, deliver by, target date, eta, date',
      REQUIRED,
    ),
    buildField('status', 'Status', 'status, delivery status, current status, state'),
    buildField(
      'sentDate',
      'Sent date',
      'sent date, date sent, sent on, sent at, sent, delivered on, date delivered, delivered date, submitted on',
    ),
    buildField('version', 'Version', 'version, ver, v'),
    PROJECT_FIELD,
  ],
  drives: [
    buildField(
      'label',
      'Label',
      'label, drive label, drive, drive id, drive name, hdd, disk, tape, barcode, asset, name, id',
      REQUIRED,
    ),
    buildField('sizeGb', 'Size', 'size, capacity, storage, gb, tb', REQUIRED),
    buildField(
      'location',
      'Location',
      'location, current location, kept at, stored at, shelf, where',
      REQUIRED,
    ),
    buildField('status', 'Status', 'status, state'),
    PROJECT_FIELD,
  ],
};
