import type { SmsSummary } from '@/services/api/generated';

import type { TestServer } from './testServer';

export async function getSmsSummary(server: TestServer): Promise<SmsSummary> {
  return (await server.admin.api.get('/home')).data.sms;
}
