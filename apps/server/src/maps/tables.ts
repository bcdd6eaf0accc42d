export interface MapTables {
  maps: { id: string; owner_id: string };
}
