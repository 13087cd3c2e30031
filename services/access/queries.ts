import { queryOptions } from '@tanstack/react-query';

import { getAccessPass, type AccessPassResponse } from '@/services/api/generated';
import { getAccessPassQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { addClockOffset, type ClockOffset } from '@/utils/clockOffset';

export type AccessPass = AccessPassResponse & ClockOffset;

export const accessPassOptions = queryOptions({
  queryKey: getAccessPassQueryKey(),
  queryFn: async ({ signal }): Promise<AccessPass> => addClockOffset((await getAccessPass({ signal })).data),
});
