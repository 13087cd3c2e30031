import { client } from '@/services/api/generated/client.gen';

export const documentActions = {
  markStepRead: ({ stepId }: { stepId: string }) =>
    client.post({ url: `/route-steps/${stepId}/read`, body: {}, throwOnError: true }),
};
