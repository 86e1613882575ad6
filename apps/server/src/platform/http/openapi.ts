import swagger from '@fastify/swagger';
import { ErrorBody } from '@foyer/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import { accessOf, anyone } from './guard';

export async function publishOpenApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Foyer',
        version: manifest.version,
        description:
          '`x-access` says who may call a route: public, member, resident, staff or admin.',
      },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const access = accessOf(document.route.config);
      const schema = {
        ...document.schema,
        response: { ...(document.schema?.response as object), default: ErrorBody },
        security: access === 'public' ? [] : [{ session: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  api.get('/openapi.json', { config: anyone, schema: { summary: 'Describe this API' } }, async () =>
    api.swagger(),
  );
}
