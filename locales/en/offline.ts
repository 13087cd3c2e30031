import type * as source from '@/locales/zh-CN/offline';
import type { Translation } from '@/types/translation';

export const offline: Translation<typeof source.offline> = {
  queue: {
    title: 'Waiting actions',
    synced: 'None',
    sentWhenOnline: 'Sent once online',
    actionCount: '{{count}}',
    rejectedCount: '{{count}} not accepted',
    offlineHint: 'These actions are saved on this phone and will be sent in order once you are online',
    emptyTitle: 'Nothing is waiting',
    emptyMessage: 'Read marks, meeting answers, meal bookings and vehicle requests wait here while you are offline.',
    rejected: 'Not accepted',
    rejection: '“{{actionName}}” failed. {{reason}}',
    uploading: 'Uploading {{percent}}%',
    discardTitle: 'Delete this action?',
    discardMessage: 'It will not be sent. If it has already reached the server, it stays in effect.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'The directory, documents and pass saved on this phone will be erased.',
    waitingTitle: '{{count}} actions have not been sent',
    waitingTitle_one: '1 action has not been sent',
    waitingMessage: 'Signing out deletes unsent actions. Connect first if you want them sent.',
    discardAndSignOut: 'Sign out anyway',
  },
  download: {
    label: 'Download all pending',
    progress: 'Downloading {{documentNumber}}/{{totalCount}}',
    completed: '{{count}} pending documents are ready to read offline',
    completed_one: '1 pending document is ready to read offline',
    nothingPending: 'No pending documents to download',
  },
  crash: {
    title: 'Something went wrong',
    message: 'What you have sent and what is waiting to be sent are safe',
    goHome: 'Back to Home',
  },
};
