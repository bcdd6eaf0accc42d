export type MagicLinkTables = Record<never, never>;
