import type { SignInMethod } from '@orienteering/core';

export interface UserRow {
  id: string;
  email: string;
  display_name: string;
  /** Null for someone who only signs in by link. */
  password_hash: string | null;
  email_verified_at: number | null;
  premium_until: number | null;
  created_at: number;
}

export interface AuthTables {
  users: UserRow;
  tokens: {
    hash: string;
    user_id: string;
    method: SignInMethod;
    created_at: number;
    expires_at: number;
  };
  attempts: { key: string; count: number; resets_at: number };
}
