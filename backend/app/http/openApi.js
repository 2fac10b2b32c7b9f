import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PUBLIC } from './access.js';

const multipartSchema = (fields) => ({
  consumes: ['multipart/form-data'],
  body: fields.extend({ file: z.file().describe('It comes after the other fields') }),
});

/** How /openapi.json is made from the routes' schemas. Every route needs a session unless it is public. */
export const OPEN_API = {
  openapi: {
    info: { title: 'Owner Messaging', version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    security: [{ session: [] }],
  },
  transform(entry) {
    const { access, uploadFields } = entry.route.config ?? {};
    const { schema, url } = jsonSchemaTransform(
      uploadFields ? { ...entry, schema: multipartSchema(uploadFields) } : entry,
    );
    return { url, schema: access === PUBLIC.access ? { ...schema, security: [] } : schema };
  },
};
