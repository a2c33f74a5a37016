export class FakeTilePackStore {}
