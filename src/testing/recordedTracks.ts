import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { MotionFix } from '@/domain/track/segmentSampler';

const MPS_PER_KNOT = 0.514444;
const missingValues = { accuracyM: null, altitudeM: null, speedMps: null, headingDeg: null };

function parseGpx(content: string): MotionFix[] {
  return [...content.matchAll(/<trkpt lat="(.+?)" lon="(.+?)">(.*?)<\/trkpt>/gs)].map(([, lat, lon, body]) => {
    const [time, ele, speed] = ['time', 'ele', 'speed'].map((name) => new RegExp(`<${name}>(.+?)<`).exec(body)?.[1]);
    const measurements = { altitudeM: ele ? Number(ele) : null, speedMps: speed ? Number(speed) : null };
    return { ...missingValues, ...measurements, timestampMs: Date.parse(time!), lat: Number(lat), lon: Number(lon) };
  });
}

/** NMEA writes a coordinate as dddmm.mmmm. */
function parseNmeaCoordinate(value: string, hemisphere: string): number {
  return (Math.floor(Number(value) / 100) + (Number(value) % 100) / 60) * ('NE'.includes(hemisphere) ? 1 : -1);
}

function parseNmea(content: string): MotionFix[] {
  const sentences = [...content.matchAll(/\$GPRMC,(\d\d)(\d\d)([\d.]+),A,([\d.]+),(\w),([\d.]+),(\w),([\d.]*)/g)];
  return sentences.map(([, hours, minutes, seconds, lat, latHemisphere, lon, lonHemisphere, knots]) => ({
    ...missingValues,
    timestampMs: Date.parse(`2004-08-07T${hours}:${minutes}:${seconds}Z`),
    lat: parseNmeaCoordinate(lat, latHemisphere),
    lon: parseNmeaCoordinate(lon, lonHemisphere),
    speedMps: Number(knots) * MPS_PER_KNOT,
  }));
}

/** Reduces 50 Hz rows to one fix a second with its mean yaw rate. The log's yaw rate is positive to the left. */
function parseImuCsv(content: string): MotionFix[] {
  const [names, ...lines] = content
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  const rows = lines.map((values) => Object.fromEntries(names.map((name, index) => [name, Number(values[index])])));
  const fixes: MotionFix[] = [];
  let yawRatesDegPerS: number[] = [];
  for (const row of rows) {
    yawRatesDegPerS.push(-row.yawrate);
    if (row.millis - (fixes.at(-1)?.timestampMs ?? 0) < 1000) continue;
    const meanYawRateDegPerS = yawRatesDegPerS.reduce((sum, rate) => sum + rate) / yawRatesDegPerS.length;
    fixes.push({
      timestampMs: Math.round(row.millis),
      lat: row.latitude,
      lon: row.longitude,
      accuracyM: row.epe,
      altitudeM: row.altitude,
      speedMps: row.speed / 3.6,
      headingDeg: row.course,
      yawRateRadPerS: (meanYawRateDegPerS * Math.PI) / 180,
    });
    yawRatesDegPerS = [];
  }
  return fixes;
}

/** Reads a receiver's log from the tracks directory of TEST_DATA_DIRECTORY. */
export function readRecordedFixes(fileName: string): MotionFix[] {
  const content = readFileSync(path.join(process.env.TEST_DATA_DIRECTORY!, 'tracks', fileName), 'utf8');
  if (fileName.endsWith('.gpx')) return parseGpx(content);
  return fileName.endsWith('.nmea') ? parseNmea(content) : parseImuCsv(content);
}
