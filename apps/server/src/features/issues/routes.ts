import { IssueInput, RequestDetail } from '@foyer/domain';
import { createOnce, IdempotencyHeaders, residentsOnly, type Routes } from '../../platform/http';
import { getRequest } from '../requests';
import { reportIssue } from './issues';

export const issueRoutes: Routes = (api, context) => {
  api.post(
    '/issues',
    {
      config: residentsOnly,
      schema: {
        summary: 'Report a defect or ask for maintenance',
        headers: IdempotencyHeaders,
        body: IssueInput,
        response: { 201: RequestDetail },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        reportIssue(tx, call.actor, id, call.body),
      );
      return getRequest(context, call.actor, id);
    },
  );
};
