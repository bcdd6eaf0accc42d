export interface MagicLinkTables {
  magic_links: { hash: string; email: string; expires_at: number };
}
