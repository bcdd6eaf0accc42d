export interface LiveTables {
  /** Each runner's latest position, so that a new follower also finds those out of coverage. */
  live_positions: {
    participant_id: string;
    lat: number;
    lon: number;
    at: number;
    last_seq: number;
  };
}
