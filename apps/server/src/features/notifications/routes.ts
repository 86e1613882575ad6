import { InboxPage, PageQuery } from '@foyer/domain';
import { IdParams, noContent, type Routes } from '../../platform/http';
import { listInbox, markAllRead, markRead } from './notifications';

export const notificationRoutes: Routes = (api, context) => {
  api.get(
    '/notifications',
    {
      schema: {
        summary: 'List your Inbox, newest first',
        querystring: PageQuery,
        response: { 200: InboxPage },
      },
    },
    ({ actor, query }) => listInbox(context, actor, query.cursor),
  );

  api.post(
    '/notifications/:id/read',
    { schema: { summary: 'Mark one as read', params: IdParams, response: noContent } },
    ({ actor, params }) => markRead(context, actor, params.id),
  );

  api.post(
    '/notifications/read-all',
    { schema: { summary: 'Mark all as read', response: noContent } },
    ({ actor }) => markAllRead(context, actor),
  );
};
