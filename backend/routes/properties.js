import { z } from 'zod';
import { byId, listQuery, search } from '#common/schemas/fields.js';
import { contractFields, newContract, newProperty, newRoom, roomFields } from '#common/schemas/properties.js';
import { forManagers } from '../app/http/access.js';
import { changeContract, createContract, removeContract } from '../app/services/properties/contracts.js';
import {
  changeProperty,
  createProperty,
  listProperties,
  readProperty,
  removeProperty,
} from '../app/services/properties/properties.js';
import { changeRoom, createRoom, readRoom, removeRoom } from '../app/services/properties/rooms.js';

const propertyQuery = listQuery.extend({ q: search, includeArchived: z.stringbool().optional() });

const EDITABLE = {
  properties: {
    whole: newProperty,
    fields: newProperty,
    create: createProperty,
    change: changeProperty,
    remove: removeProperty,
  },
  rooms: { whole: newRoom, fields: roomFields, create: createRoom, change: changeRoom, remove: removeRoom },
  contracts: {
    whole: newContract,
    fields: contractFields,
    create: createContract,
    change: changeContract,
    remove: removeContract,
  },
};

export default async function propertyRoutes(app, { ctx }) {
  app.get('/properties', { schema: { querystring: propertyQuery } }, ({ actor, query }) =>
    listProperties(ctx, actor, query),
  );
  app.get('/properties/:id', { schema: { params: byId } }, ({ actor, params }) =>
    readProperty(ctx, actor, params.id),
  );
  app.get('/rooms/:id', { schema: { params: byId } }, ({ actor, params }) => readRoom(ctx, actor, params.id));

  for (const [name, { whole, fields, create, change, remove }] of Object.entries(EDITABLE)) {
    app.post(`/${name}`, forManagers({ body: whole }), ({ actor, body }) => create(ctx, actor, body));
    app.patch(
      `/${name}/:id`,
      forManagers({ params: byId, body: fields.partial() }),
      ({ actor, params, body }) => change(ctx, actor, params.id, body),
    );
    app.delete(`/${name}/:id`, forManagers({ params: byId }), ({ actor, params }) =>
      remove(ctx, actor, params.id),
    );
  }
}
