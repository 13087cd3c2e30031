import { randomUUID } from 'node:crypto';

import { resolveRoutingForm } from '@/services/documents/routingFormResolver';

const OPTIONS = { fields: {}, shouldUseNativeValidation: false };

test.each([
  ['sign', 0, ['recipientIds']],
  ['sign', 50, []],
  ['sign', 51, ['recipientIds']],
  ['read', 51, []],
] as const)('mode=%s with %i recipients has the invalid fields %j', async (mode, recipientCount, expectedFields) => {
  const recipientIds = Array.from({ length: recipientCount }, () => randomUUID());

  const { errors } = await resolveRoutingForm({ title: '值班通知', mode, recipientIds }, undefined, OPTIONS);

  expect(Object.keys(errors)).toEqual(expectedFields);
});
