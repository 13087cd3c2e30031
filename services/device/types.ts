import type { ComponentType } from 'react';

import type { NotificationKind } from '@/services/api/generated';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RecordStore extends KeyValueStore {
  /** Return the values of the keys that start with `prefix`. */
  getEntries(prefix: string): Promise<Map<string, string>>;
  removeAllExcept(prefix: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Report whether the server is reachable, now and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
  pickImage(): Promise<LocalFile | null>;
  /** Rejects with `DeviceError` when the camera permission is denied. */
  takePhoto(): Promise<LocalFile | null>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** One flat directory in the app's private storage. Methods that return a string return the file's URI. */
export interface FileStore {
  findFile(name: string): Promise<string | null>;
  downloadFile(name: string, url: string, headers: Record<string, string>): Promise<string>;
  importFile(name: string, sourceUri: string): Promise<string>;
  listFiles(): Promise<StoredFile[]>;
  deleteFile(name: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

/** Each method returns the function that reverts its effect. */
export interface DisplayControl {
  maximizeBrightness(): () => void;
  blockScreenshots(): () => void;
}

export interface PdfRendererProps {
  uri: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  locale: string;
  isDark: boolean;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

/** A picker in Beijing time. A dialog reports one confirmed value; an inline picker reports each change. */
export interface DateTimePicker {
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}

/** What a tap on a notification opens. The system stores it, so it holds identifiers only. */
export type NotificationTarget = {
  kind: NotificationKind;
  subjectId: string;
  /** Absent for a reminder, which the server has no record of. */
  notificationId?: string;
};

export interface LocalNotification {
  /** Replaces an earlier notification with the same id. */
  id: string;
  body: string;
  target: NotificationTarget;
  /** A future instant, or null to present the notification now. */
  triggerAt: Date | null;
}

export interface NotificationCenter {
  hasPermission(): Promise<boolean>;
  /** Name the Android channel, and ask for permission if the system still allows asking. */
  enableNotifications(channelName: string): Promise<void>;
  openSettings(): Promise<void>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancel a scheduled notification, or dismiss a presented one. */
  removeNotification(id: string): Promise<void>;
  removeAllNotifications(): Promise<void>;
  /** Report each tap, starting with the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface DeviceServices {
  serverUrl: string;
  deviceName: string;
  /** Keys and the token only: values must stay under 2 KB. */
  secureStorage: KeyValueStore;
  /** Unencrypted. */
  preferenceStorage: KeyValueStore;
  /** Encrypted. */
  recordStorage: RecordStore;
  /** Downloaded documents. */
  cachedFiles: FileStore;
  /** Attachments that have not been uploaded yet. */
  queuedFiles: FileStore;
  network: NetworkMonitor;
  notificationCenter: NotificationCenter;
  filePicker: FilePicker;
  display: DisplayControl;
  dateTimePicker: DateTimePicker;
  PdfRenderer: ComponentType<PdfRendererProps>;
  /** Return the value that this platform's `FormData` uploads as a file. */
  createFilePart(file: LocalFile): Promise<Blob>;
  shareFile(file: SharedFile): Promise<void>;
  /** Delete the copies of picked and exported files. */
  deleteTemporaryFiles(): Promise<void>;
  addCalendarEvent(event: CalendarEvent): Promise<void>;
  openUrl(url: string): Promise<void>;
  reportError(error: unknown): void;
}
