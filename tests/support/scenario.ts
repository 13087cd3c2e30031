import { getFutureInstant } from '@/e2e/support/clock';
import { createRouting, PDF_FILE } from '@/e2e/support/documents';
import type { TestServer } from '@/e2e/support/testServer';
import type {
  BookingState,
  DocumentDetail,
  DocumentPage,
  MeetingDetail,
  MenuListResponse,
  MenuResponse,
  NotificationPage,
  UnreadNotification,
  VehicleRequestPage,
} from '@/services/api/generated';
import type { NewAction } from '@/services/offline/actionQueue';
import type { ActionPayload, ActionType } from '@/services/offline/actions';
import { shiftIsoDate } from '@/utils/dates';

import { createLocalFile } from './fakeServices';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Menus and plates are unique on a server, so each scenario derives its own from this. */
let scenarioCount = 0;

function buildAction<Type extends ActionType>(type: Type, payload: ActionPayload<Type>): NewAction {
  return { type, payload, subject: '测试' };
}

function buildVehicleRequestFields(destination: string) {
  return {
    startAt: getFutureInstant(0),
    endAt: getFutureInstant(2),
    destination,
    passengers: 1,
    purpose: '调研',
  };
}

/** Create a person who has a document to read, a meeting to answer, a meal to book and a trip to drive. */
export async function createScenario(server: TestServer) {
  const scenarioNumber = ++scenarioCount;
  const [account, manager, colleague] = await Promise.all([
    server.createAccount(),
    server.createAccount({ roles: ['officeAdmin', 'affairsManager'] }),
    server.createAccount(),
  ]);
  const postAsManager = async (path: string, body?: object) => (await manager.api.post(path, body)).data;

  function routeDocument(fields?: { title?: string; dueAt?: string }) {
    return createRouting(manager, [account], { mode: 'read', ...fields });
  }

  async function sendMeeting(): Promise<MeetingDetail> {
    const fields = { title: '调度会', startAt: getFutureInstant(24), place: '第一会议室', content: '部署工作' };
    const draft = await postAsManager('/meetings', { ...fields, personIds: [account.id] });
    return postAsManager(`/meetings/${draft.id}/send`);
  }

  async function assignVehicleRequest(): Promise<{ id: string }> {
    const vehicle = await postAsManager('/vehicles', { plate: `溪A${1000 + scenarioNumber}`, seats: 4 });
    const driver = await postAsManager('/drivers', { personId: account.id });
    const request = (await colleague.api.post('/vehicle-requests', buildVehicleRequestFields('柳湾乡'))).data;
    return postAsManager(`/vehicle-requests/${request.id}/approve`, { vehicleId: vehicle.id, driverId: driver.id });
  }

  async function fetchUnreadNotifications() {
    return (await account.api.get<UnreadNotification[]>('/notifications/unread')).data;
  }

  const document = await routeDocument();
  const meeting = await sendMeeting();
  const assignedRequest = await assignVehicleRequest();
  const menuDate = shiftIsoDate(Date.now(), 2 + scenarioNumber);
  const menu: MenuResponse = await postAsManager('/menus', { date: menuDate, meal: 'lunch', items: ['红烧排骨'] });
  const [notification] = await fetchUnreadNotifications();

  const actions = {
    setMealBooking: (state: BookingState = 'booked', menuId = menu.id) =>
      buildAction('setMealBooking', { menuId, state }),
    markStepRead: ({ id, steps } = document) => buildAction('markStepRead', { documentId: id, stepId: steps[0].id }),
    forwardDocument: () => buildAction('forwardDocument', { documentId: document.id, personIds: [colleague.id] }),
    sendDocument: (title = '请示') => ({
      ...buildAction('sendDocument', { id: crypto.randomUUID(), title, mode: 'sign', recipientIds: [colleague.id] }),
      attachment: createLocalFile(PDF_FILE.name, PDF_FILE.mimeType, PDF_FILE.buffer),
    }),
    respondToMeeting(status: 'confirmed' | 'declined' = 'confirmed', responseId: string | null = null) {
      const precondition = { startAt: meeting.startAt, place: meeting.place, responseId };
      return buildAction('respondToMeeting', { meetingId: meeting.id, status, precondition });
    },
    markNotificationRead: (notificationId = notification.id) => buildAction('markNotificationRead', { notificationId }),
    createVehicleRequest: (destination = '石桥镇') =>
      buildAction('createVehicleRequest', buildVehicleRequestFields(destination)),
    cancelVehicleRequest: (requestId: string) => buildAction('cancelVehicleRequest', { requestId }),
    completeVehicleRequest: () =>
      buildAction('completeVehicleRequest', {
        requestId: assignedRequest.id,
        readings: { startOdometerKm: 1, endOdometerKm: 9 },
      }),
  } satisfies Record<ActionType, unknown>;

  async function fetchVehicleRequests(scope: string, tab: string) {
    const { data } = await account.api.get<VehicleRequestPage>('/vehicle-requests', { params: { scope, tab } });
    return data.items.map(({ destination, state }) => `${destination} ${state}`).sort();
  }

  /** Return everything that the actions can change, without ids and times, so that two scenarios can be compared. */
  async function fetchServerState() {
    const menus = await account.api.get<MenuListResponse>('/menus', { params: { startDate: menuDate } });
    const sentDocuments = await account.api.get<DocumentPage>('/documents', { params: { tab: 'sent' } });
    const routedDocument = await manager.api.get<DocumentDetail>(`/documents/${document.id}`);
    const notifications = await colleague.api.get<NotificationPage>('/notifications');
    return {
      isMealBooked: menus.data.menus.some(({ isBooked }) => isBooked),
      stepStates: routedDocument.data.steps.map(({ state }) => state),
      sentTitles: sentDocuments.data.items.map(({ title }) => title),
      invitationStatus: (await account.api.get<MeetingDetail>(`/meetings/${meeting.id}`)).data.invitation?.status,
      ownRequests: [
        ...(await fetchVehicleRequests('requester', 'open')),
        ...(await fetchVehicleRequests('requester', 'closed')),
      ],
      drivenRequests: await fetchVehicleRequests('driver', 'closed'),
      unreadNotifications: (await fetchUnreadNotifications()).map(({ kind }) => kind),
      colleagueNotifications: notifications.data.items.map(({ kind }) => kind),
    };
  }

  return {
    account,
    manager,
    colleague,
    document,
    meeting,
    menu,
    notification,
    assignedRequest,
    actions,
    routeDocument,
    fetchServerState,
  };
}
