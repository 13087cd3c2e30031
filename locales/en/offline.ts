import type * as source from '@/locales/zh-CN/offline';
import type { Translation } from '@/types/translation';

export const offline: Translation<typeof source.offline> = {
  queue: {
    title: 'Waiting actions',
    synced: 'None',
    sentWhenOnline: 'Will send when online',
    actionCount: '{{count}}',
    rejectedCount: '{{count}} not accepted',
    offlineHint: 'These are saved on this phone, and sent in order once you are online.',
    emptyTitle: 'Nothing is waiting',
    emptyMessage: 'Read marks, meeting answers, meal bookings and vehicle requests wait here while you are offline.',
    rejected: 'Not accepted',
    rejection: '“{{actionName}}” failed. {{reason}}',
    respondAgain: 'Answer again',
    uploading: 'Uploading {{percent}}%',
    discardTitle: 'Delete this action?',
    discardMessage: 'It will not be sent. If it has already reached the server, it stays in effect.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'The directory, documents and pass saved on this phone will be erased.',
    waitingTitle: '{{count}} unsent actions',
    waitingTitle_one: '1 unsent action',
    waitingMessage: 'Signing out deletes anything unsent. Connect first to send it.',
    discardAndSignOut: 'Sign out anyway',
  },
  download: {
    label: 'Download all pending',
    progress: 'Downloading {{documentNumber}}/{{totalCount}}',
    completed: '{{count}} documents saved offline',
    completed_one: '1 document saved offline',
    nothingPending: 'No pending documents to download',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your sent and waiting actions are safe.',
    goHome: 'Back to Home',
  },
};
