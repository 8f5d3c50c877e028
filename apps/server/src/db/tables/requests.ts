export interface RequestTables {
  /** One row per counted use of a limit, until it stops counting. */
  limit_uses: { key: string; expires_at: Date };
  idempotent_replies: { key: string; user_id: string; reply: string | null; expires_at: Date };
}
