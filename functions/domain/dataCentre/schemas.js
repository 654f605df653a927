import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, dateSchema, idSchema } from '../schemas.js';

export const DATA_ASSET_STATUSES = ['active', 'archived', 'lost'];

export const assetKeyShape = { projectId: idSchema, assetId: idSchema };

export const dataAssetFieldsSchema = z.strictObject({
  label: createTextSchema(60, 'Enter the label on the drive'),
  sizeGb: z
    .number('Enter the size in GB, like 4000')
    .min(0.1, 'Enter at least 0.1 GB')
    .max(10_000_000, 'Enter at most 10,000,000 GB'),
  location: createTextSchema(80, 'Enter where it is kept'),
  status: z.enum(DATA_ASSET_STATUSES, 'Choose Active, Archived or Lost'),
});

export const dataAssetFormSchema = dataAssetFieldsSchema.extend({ projectId: idSchema });

export const checkInFieldsSchema = dataAssetFieldsSchema.pick({ location: true });

// Each option drops the other's fields, which the form keeps while the user switches between them.
export const checkOutFieldsSchema = z.discriminatedUnion('holderType', [
  z.object({ holderType: z.literal('member'), holderUid: idSchema, dueBackDate: dateSchema }),
  z.object({
    holderType: z.literal('vendor'),
    vendorName: createTextSchema(80, 'Enter the vendor’s name'),
    vendorPhone: createOptionalTextSchema(24).regex(
      /^(\+?[ ()-]*(\d[ ()-]*){6,15})?$/,
      'Enter a phone number like +91 98765 43210',
    ),
    docketNumber: createOptionalTextSchema(40),
    dueBackDate: dateSchema,
  }),
]);
