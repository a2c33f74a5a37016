export type TilePackStore = object;

export function createMapboxTilePackStore(): TilePackStore {
  return {};
}
