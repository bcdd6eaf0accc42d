export interface StravaTables {
  /** A connection that has been begun. A user's next try replaces it. */
  strava_states: { user_id: string; hash: string; expires_at: number };
  strava_links: {
    user_id: string;
    athlete_id: string;
    /** Encrypted. */
    tokens: string;
    /** Until then, one request in one process has the tokens to itself. */
    held_until: number;
  };
  strava_uploads: { participant_id: string; upload_id: string; activity_id: string | null };
}
