export type DocumentsRoutes = Record<never, never>;

export type DocumentInboxParams = { tab: 'toSign' } | undefined;
