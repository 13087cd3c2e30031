import axios, { type AxiosInstance } from 'axios';
import { setTimeout } from 'node:timers/promises';

import type { PersonCreate, PersonResponse } from '@/services/api/generated';

import { startServerProcess } from './serverProcess';

const ADMIN_PHONE = '19900000001';
const SMS_TIMEOUT_MS = 15_000;
const SMS_POLL_INTERVAL_MS = 25;

/** A signed-in person. `api` sends requests with their token, and rejects on an error status. */
export interface Account extends PersonResponse {
  phone: string;
  token: string;
  api: AxiosInstance;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Start the real server on its own database, and return the functions with which tests arrange its data. */
export async function startTestServer() {
  const { url, stopServer } = await startServerProcess();
  const api = createApiClient();
  let sequenceNumber = 0;

  function createApiClient(token?: string) {
    const instance = axios.create({ baseURL: url, headers: token ? { Authorization: `Bearer ${token}` } : {} });
    instance.interceptors.response.use(undefined, (error) => {
      throw new Error(`${error.config.url}: ${error.message} ${JSON.stringify(error.response?.data)}`);
    });
    return instance;
  }

  async function getSmsTexts(phone: string): Promise<string[]> {
    const { data } = await api.get<{ phone: string; text: string }[]>('/dev/sms/messages');
    return data.filter((message) => message.phone === phone).map((message) => message.text);
  }

  /** Run `requestCode`, and return the code of the SMS that it causes. */
  async function receiveCode(phone: string, requestCode: () => Promise<unknown>): Promise<string> {
    const previousCount = (await getSmsTexts(phone)).length;
    await requestCode();
    for (let elapsedMs = 0; elapsedMs < SMS_TIMEOUT_MS; elapsedMs += SMS_POLL_INTERVAL_MS) {
      const code = (await getSmsTexts(phone))
        .slice(previousCount)
        .join()
        .match(/验证码(\d{6})/)?.[1];
      if (code) {
        return code;
      }
      await setTimeout(SMS_POLL_INTERVAL_MS);
    }
    throw new Error(`no code was sent to phone=${phone} within ${SMS_TIMEOUT_MS} ms`);
  }

  /** A number gets one code a minute: advance the clock before signing it in again. */
  async function signIn(phone: string): Promise<Account> {
    const code = await receiveCode(phone, () => api.post('/auth/request-code', { phone }));
    const { data } = await api.post('/auth/verify', { phone, code, deviceName: 'HUAWEI Mate 70' });
    return { ...data.person, token: data.token, api: createApiClient(data.token) };
  }

  let admin = await signIn(ADMIN_PHONE);

  /** Restore the clock and the SMS gateway, and replace the data with a new installation or the demo agency. */
  async function resetServer(options: { hasDemoData: boolean }) {
    await api.post('/dev/reset', options);
    sequenceNumber = 0;
    admin = await signIn(ADMIN_PHONE);
  }

  function generateSequenceNumber(): number {
    return ++sequenceNumber;
  }

  function generatePhone(): string {
    return `1990002${String(generateSequenceNumber()).padStart(4, '0')}`;
  }

  async function createDepartment(
    name = `第${generateSequenceNumber()}科`,
    parentId?: string,
  ): Promise<{ id: string; name: string }> {
    return (await admin.api.post('/departments', { name, parentId })).data;
  }

  /** Defaults to a unique name and number, in a new department. */
  async function createPerson(fields: Partial<PersonCreate> = {}): Promise<PersonResponse & { phone: string }> {
    const phone = generatePhone();
    const departmentId = fields.departmentId ?? (await createDepartment()).id;
    return (await admin.api.post('/people', { name: `职员${phone.slice(-4)}`, phone, departmentId, ...fields })).data;
  }

  return {
    url,
    api,
    get admin() {
      return admin;
    },
    resetServer,
    stopServer,
    getSmsTexts,
    receiveCode,
    signIn,
    generateSequenceNumber,
    generatePhone,
    advanceClock: (seconds: number) => api.post('/dev/clock/advance', { seconds }),
    createDepartment,
    createPerson,
    createAccount: async (fields?: Partial<PersonCreate>) => signIn((await createPerson(fields)).phone),
  };
}
