import { buffer } from 'node:stream/consumers';
import multipart from '@fastify/multipart';
import { Created, limits } from '@foyer/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { invalid, Refusal } from '../../platform/errors';
import { IdParams, type Routes } from '../../platform/http';
import { readPhoto, storePhoto } from './photos';

const PhotoQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const noFile = (): never => {
    throw invalid('file', 'Send one photo as the multipart field "file"');
  };
  const part = await request.file().catch(noFile);
  if (part?.fieldname !== 'file') return noFile();

  const upload = await buffer(part.file).catch(noFile);
  if (part.file.truncated) {
    throw new Refusal('too_large', {
      message: `Photos can be at most ${limits.photoBytes / 2 ** 20} MB`,
    });
  }
  return upload;
}

export const photoRoutes: Routes = (api, context) => {
  void api.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  api.post(
    '/photos',
    {
      schema: {
        summary: 'Upload a photo as the multipart field "file"',
        consumes: ['multipart/form-data'],
        response: { 201: Created },
      },
    },
    async (request) => storePhoto(context, request.actor, await receiveFile(request)),
  );

  api.get(
    '/photos/:id',
    {
      schema: {
        summary: 'Download a photo as a JPEG',
        produces: ['image/jpeg'],
        params: IdParams,
        querystring: PhotoQuery,
      },
    },
    async ({ actor, params, query }, reply) => {
      const jpeg = await readPhoto(context, actor, params.id, query.size);
      return reply
        .type('image/jpeg')
        .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' })
        .send(jpeg);
    },
  );
};
