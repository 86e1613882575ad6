import { Message, MessageInput, pageOf, PageQuery } from '@foyer/domain';
import {
  createOnce,
  IdempotencyHeaders,
  IdParams,
  noContent,
  type Routes,
} from '../../platform/http';
import { getMessage, listMessages, markThreadRead, sendMessage } from './messages';

export const messageRoutes: Routes = (api, context) => {
  api.get(
    '/requests/:id/messages',
    {
      schema: {
        summary: 'List a thread, newest first',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(Message) },
      },
    },
    ({ actor, params, query }) => listMessages(context, actor, params.id, query.cursor),
  );

  api.post(
    '/requests/:id/messages',
    {
      schema: {
        summary: 'Send a message',
        params: IdParams,
        headers: IdempotencyHeaders,
        body: MessageInput,
        response: { 201: Message },
      },
    },
    async (call) => {
      const draft = {
        requestId: call.params.id,
        body: call.body.body,
        clientKey: call.headers['idempotency-key'] || null,
      };
      const id = await createOnce(context, call, (tx, id) =>
        sendMessage(tx, call.actor, { id, ...draft }),
      );
      return getMessage(context, call.actor, id);
    },
  );

  api.post(
    '/requests/:id/read',
    {
      schema: {
        summary: 'Mark a thread as read by your side',
        params: IdParams,
        response: noContent,
      },
    },
    ({ actor, params }) => markThreadRead(context, actor, params.id),
  );
};
