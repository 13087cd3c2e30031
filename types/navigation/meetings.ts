export type MeetingsRoutes = Record<never, never>;

export type MeetingListParams = { tab: 'unconfirmed' } | undefined;
