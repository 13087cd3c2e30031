import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { completeHandover, type HandoverPreview, type HandoverRequest } from '@/services/api/generated';
import { previewHandoverOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useHandoverPreview(personId: string): UseQueryResult<HandoverPreview> {
  return useQuery(previewHandoverOptions({ path: { person_id: personId } }));
}

export function useCompleteHandover(personId: string): UseMutationResult<unknown, Error, HandoverRequest> {
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (body) => completeHandover({ path: { person_id: personId }, body }),
  });
}
