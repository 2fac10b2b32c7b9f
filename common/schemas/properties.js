import { z } from 'zod';
import { BUILDING_TYPES, CONTRACT_STATUSES, ROOM_STATUSES } from '../enums.js';
import { MAX_TITLE } from '../limits.js';
import { day, id, line, optional, text, typedCode, unsignedYen } from './fields.js';

const typedArea = typedCode
  .transform((value) => value.replace(/(m2|平米)$/i, ''))
  .pipe(z.string().regex(/^\d+(\.\d{1,2})?$/, 'area'))
  .transform(Number);

// A form shows the message of a union's first branch, and the server that of the union.
const area = z.union([z.number('area'), typedArea], 'area').pipe(z.number().positive('area').max(1_000_000));

export const propertyFields = z.object({
  name: line(),
  code: optional(line(40)),
  addressText: text(MAX_TITLE),
  buildingType: z.enum(BUILDING_TYPES),
});
export const newProperty = propertyFields.extend({ ownerId: id });

export const roomFields = z.object({
  label: line(40),
  areaM2: optional(area),
  layout: optional(line(40)),
  rent: unsignedYen,
  status: z.enum(ROOM_STATUSES),
});
export const newRoom = roomFields.extend({ propertyId: id, status: z.enum(ROOM_STATUSES).default('vacant') });

export const contractFields = z.object({
  tenantLabel: line(),
  startDate: day,
  endDate: optional(day),
  rent: unsignedYen,
  deposit: unsignedYen,
  status: z.enum(CONTRACT_STATUSES),
});

export const endsAfterStart = ({ startDate, endDate }) => !endDate || endDate > startDate;

/** Adds the date rule to a schema that holds a whole contract. */
export const withContractTerm = (schema) =>
  schema.refine(endsAfterStart, { path: ['endDate'], message: 'endDate' });

export const newContract = withContractTerm(
  contractFields.extend({ roomId: id, status: z.enum(CONTRACT_STATUSES).default('active') }),
);
