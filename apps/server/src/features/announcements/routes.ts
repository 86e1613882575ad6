import {
  Announcement,
  AnnouncementInput,
  AnnouncementPatch,
  pageOf,
  PageQuery,
} from '@foyer/domain';
import {
  createOnce,
  IdempotencyHeaders,
  IdParams,
  noContent,
  staffOnly,
  type Routes,
} from '../../platform/http';
import {
  getAnnouncement,
  listAnnouncements,
  pinAnnouncement,
  publishAnnouncement,
  withdrawAnnouncement,
} from './announcements';

export const announcementRoutes: Routes = (api, context) => {
  api.get(
    '/announcements',
    {
      schema: {
        summary: 'List announcements, pinned first',
        querystring: PageQuery,
        response: { 200: pageOf(Announcement) },
      },
    },
    ({ actor, query }) => listAnnouncements(context, actor, query.cursor),
  );

  api.post(
    '/announcements',
    {
      config: staffOnly,
      schema: {
        summary: 'Announce something to every resident',
        headers: IdempotencyHeaders,
        body: AnnouncementInput,
        response: { 201: Announcement },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        publishAnnouncement(tx, call.actor, id, call.body),
      );
      return getAnnouncement(context, call.actor, id);
    },
  );

  api.get(
    '/announcements/:id',
    {
      schema: {
        summary: 'Read an announcement',
        params: IdParams,
        response: { 200: Announcement },
      },
    },
    ({ actor, params }) => getAnnouncement(context, actor, params.id),
  );

  api.patch(
    '/announcements/:id',
    {
      config: staffOnly,
      schema: {
        summary: 'Pin or unpin an announcement',
        params: IdParams,
        body: AnnouncementPatch,
        response: { 200: Announcement },
      },
    },
    ({ actor, params, body }) => pinAnnouncement(context, actor, params.id, body.pinned),
  );

  api.delete(
    '/announcements/:id',
    {
      config: staffOnly,
      schema: { summary: 'Withdraw an announcement', params: IdParams, response: noContent },
    },
    ({ actor, params }) => withdrawAnnouncement(context, actor, params.id),
  );
};
