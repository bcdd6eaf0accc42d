export interface StravaTables {
  strava_links: { user_id: string };
  strava_uploads: { participant_id: string; activity_id: string | null };
}
