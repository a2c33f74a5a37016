export class FakeMotionSensor {}
