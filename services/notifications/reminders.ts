import { i18n } from '@/config/i18n';
import { listPendingStepsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { AppServices } from '@/services/appServices';
import type { LocalNotification } from '@/services/device/types';
import { readJson, writeJson } from '@/services/jsonStorage';
import { selectWaitingActions } from '@/services/offline/actionQueue';
import { coalesceCalls } from '@/utils/concurrency';

const REMINDED_STEP_IDS_KEY = 'remindedStepIds';
/** iOS keeps 64 scheduled notifications. Later reminders are scheduled as earlier ones pass. */
export const MAX_SCHEDULED_COUNT = 50;

type ReminderServices = Pick<
  AppServices,
  'actionQueue' | 'notificationCenter' | 'queryClient' | 'recordStorage' | 'session'
>;

/** Return a reminder, with the step's id, for each pending step that has a due time. The server sorts them by it. */
function buildReminders({ queryClient, actionQueue }: ReminderServices): LocalNotification[] {
  const steps = queryClient.getQueryData(listPendingStepsOptions().queryKey) ?? [];
  const readActions = selectWaitingActions(actionQueue.store.getState(), 'markStepRead');
  const reminders = steps.flatMap(({ stepId, documentId, dueAt }): LocalNotification[] => {
    if (!dueAt || readActions.some(({ payload }) => payload.stepId === stepId)) {
      return [];
    }
    const target = { kind: 'document_reminder', subjectId: documentId } as const;
    const triggerAt = Date.parse(dueAt) > Date.now() ? new Date(dueAt) : null;
    return [{ id: stepId, body: i18n.t('notifications.stepDue'), target, triggerAt }];
  });
  const overdueReminders = reminders.filter(({ triggerAt }) => !triggerAt);
  return reminders.slice(0, overdueReminders.length + MAX_SCHEDULED_COUNT);
}

/** Return the function that makes the phone's reminders match the cached pending steps. */
export function createReminderUpdater(services: ReminderServices): () => Promise<void> {
  const { notificationCenter, recordStorage, session } = services;
  // Android deletes the alarms of an app that is force-stopped, so each launch schedules future reminders again.
  let isFirstRun = true;
  return coalesceCalls(async () => {
    if (!session.store.getState() || !(await notificationCenter.hasPermission())) {
      return;
    }
    // The stored ids keep a reminder from repeating.
    const previousIds = (await readJson<string[]>(recordStorage, REMINDED_STEP_IDS_KEY)) ?? [];
    const reminders = buildReminders(services);
    const currentIds = reminders.map(({ id }) => id);
    for (const id of previousIds.filter((previousId) => !currentIds.includes(previousId))) {
      await notificationCenter.removeNotification(id);
    }
    for (const reminder of reminders) {
      if (!previousIds.includes(reminder.id) || (isFirstRun && reminder.triggerAt)) {
        await notificationCenter.scheduleNotification(reminder);
      }
    }
    await writeJson(recordStorage, REMINDED_STEP_IDS_KEY, currentIds);
    isFirstRun = false;
  });
}
