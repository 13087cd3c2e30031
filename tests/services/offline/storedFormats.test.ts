/** Phones hold records in these formats. If a test fails, add a conversion and leave the stored records as they are. */
import { getFutureInstant } from '@/e2e/support/clock';
import { PDF_FILE } from '@/e2e/support/documents';
import { getDocumentQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Scenario } from '@/tests/support/scenario';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

import storedQueue from './storedQueue.v1.json';

const ATTACHMENT_ACTION_ID = '00000000-0000-4000-8000-000000000005';

const fixture = setUpPhoneFixture();

/** Return the values of the stored queue's placeholders, which depend on the server's records or on the date. */
function getPlaceholderValues(scenario: Scenario): Record<string, string> {
  return {
    assignedRequestId: scenario.assignedRequest.id,
    colleagueId: scenario.colleague.id,
    documentId: scenario.document.id,
    dueAt: getFutureInstant(24),
    meetingId: scenario.meeting.id,
    meetingStartAt: scenario.meeting.startAt,
    menuId: scenario.menu.id,
    newDocumentId: crypto.randomUUID(),
    newRequestId: crypto.randomUUID(),
    notificationId: scenario.notification.id,
    stepId: scenario.document.steps[0].id,
    requestEndAt: getFutureInstant(2),
    requestStartAt: getFutureInstant(1),
  };
}

describe('a queue stored in format version 1', () => {
  let placeholderValues: Record<string, string>;
  let queueJson: string;

  beforeEach(async () => {
    const { phone, scenario } = fixture;
    const { uri } = scenario.actions.sendDocument().attachment;
    placeholderValues = getPlaceholderValues(scenario);
    queueJson = JSON.stringify(storedQueue).replace(/\{\{(\w+)\}\}/g, (_match, name) => placeholderValues[name]);
    await phone.device.recordStorage.setItem(`actionQueue.${scenario.account.id}`, queueJson);
    await phone.device.queuedFiles.importFile(`${scenario.account.id}_${ATTACHMENT_ACTION_ID}`, uri);
    await phone.restartApp();
  });

  test('opens with every action and field', () => {
    expect(fixture.phone.getQueuedActions()).toEqual(JSON.parse(queueJson).actions);
  });

  test('has each waiting action applied by the server', async () => {
    await fixture.phone.replayQueue();

    expect(await fixture.scenario.fetchServerState()).toMatchObject({
      isMealBooked: true,
      stepStates: ['read', 'pending'],
      sentTitles: ['请示'],
      invitationStatus: 'declined',
      ownRequests: ['石桥镇 cancelled'],
      drivenRequests: ['柳湾乡 completed'],
    });
  });

  test('does not send its rejected action again', async () => {
    await fixture.phone.replayQueue();

    expect(fixture.phone.getQueuedActions()).toMatchObject([{ failure: { code: 'cutoff_passed' } }]);
  });

  test('uploads its attachment', async () => {
    await fixture.phone.replayQueue();

    const filePath = `/documents/${placeholderValues.newDocumentId}/file`;
    const { data } = await fixture.scenario.colleague.api.get(filePath, { responseType: 'arraybuffer' });
    expect(PDF_FILE.buffer.equals(data)).toBe(true);
  });
});

test('a stored query opens with its data and its fetch time', async () => {
  const { phone } = fixture;
  const queryHash = '[{"_id":"getDocument","path":{"document_id":"1"}}]';
  await phone.device.recordStorage.setItem(`queryData.${queryHash}`, '{"title":"请示"}');
  await phone.device.recordStorage.setItem(`queryTime.${queryHash}`, '1799629200000');

  await phone.restartApp();

  expect(phone.services.queryClient.getQueryState(getDocumentQueryKey({ path: { document_id: '1' } }))).toMatchObject({
    data: { title: '请示' },
    dataUpdatedAt: 1799629200000,
  });
});
