import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { PUBLIC } from './access.js';

/** How /openapi.json is made from the routes' schemas. Every route needs a session unless it is public. */
export const OPEN_API = {
  openapi: {
    info: { title: 'Owner Messaging', version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    security: [{ session: [] }],
  },
  transform(entry) {
    const { schema, url } = jsonSchemaTransform(entry);
    return {
      url,
      schema: entry.route.config?.access === PUBLIC.access ? { ...schema, security: [] } : schema,
    };
  },
};
