import { describe, expect, test } from 'vitest';

import { createGpx, createLine, createStraightLine, type Vertex } from '../../../test/geometry';
import { readGpxTrack } from '../readGpxTrack';

const LINE = [
  [-0.15, 51.5],
  [-0.15, 51.51],
  [-0.15, 51.52],
];
const FIRST_POINT = '<trkpt lat="51.5" lon="-0.15"/>';
const GPX = createGpx(LINE);

function getErrorMessage(text) {
  return readGpxTrack(text).error?.message;
}

describe('reads the same course', () => {
  const extensions = '<extensions><x:hr>150</x:hr><x:trkpt lat="1" lon="1"/></extensions>';

  test.each([
    ['from a plain file', GPX],
    ['with a byte order mark', `\uFEFF${GPX}`],
    ['with CRLF', GPX.replaceAll('\n', '\r\n')],
    ['with blank lines before the declaration', `\n\n${GPX}`],
    ['with a comment after the root', `${GPX}\n<!-- exported -->`],
    ['with a namespace prefix', GPX.replace(/<(\/?)(\w)/g, '<$1ns2:$2')],
    ['from GPX 1.0', GPX.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
    ['with extensions in the points', GPX.replaceAll('/>', `>${extensions}</trkpt>`)],
    ['with extensions in the track', GPX.replace('<trkseg>', `${extensions}<trkseg>`)],
    ['with timestamps', GPX.replaceAll('/>', '><time>2027-03-06T09:00:00Z</time></trkpt>')],
    ['with UTF-8 accents', GPX.replace('Test course', 'Château')],
    ['with Latin-1 accents decoded as UTF-8', GPX.replace('Test course', 'Ch\uFFFDteau')],
    ['with an unescaped ampersand', GPX.replace('Test course', 'Out & back')],
    ['with markup in CDATA', GPX.replace('Test course', `<![CDATA[<trk>]]>`)],
    [
      'with a point in a comment',
      GPX.replace('<trkseg>', '<trkseg><!--<trkpt lat="1" lon="1"/>-->'),
    ],
    ['with single quotes', GPX.replaceAll('"', "'")],
    ['with lon before lat', GPX.replace(/(lat="\S+") (lon="[^"]+")/g, '$2\n\t$1')],
    ['with repeated points', GPX.replace(/<trkpt.*/g, '$&$&')],
    ['from two segments', GPX.replace(FIRST_POINT, '$&</trkseg><trkseg/><trkseg>')],
    [
      'beside waypoints and routes',
      GPX.replace('<trk>', '<wpt lat="1" lon="1"/><rte><rtept lat="1" lon="1"/></rte><trk>'),
    ],
  ])('%s', (_title, text) => {
    expect(readGpxTrack(text)).toEqual({ track: { line: LINE, lengthM: 2224, trackCount: 1 } });
  });
});

test('uses the first of several tracks and counts them', () => {
  const secondTrack = '<trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>';

  const { track } = readGpxTrack(GPX.replace('</gpx>', `${secondTrack}</gpx>`));

  expect(track).toMatchObject({ line: LINE, trackCount: 2 });
});

test('measures the whole track before it simplifies the line', () => {
  const zigzag = Array.from({ length: 10_001 }, (_, index): Vertex => [
    0.3 * (index % 2),
    0.4 * index,
  ]);

  const { track } = readGpxTrack(createGpx(createLine(...zigzag)));

  expect(track.lengthM).toBeCloseTo(5000, -1);
  expect(track.line.length).toBeLessThanOrEqual(5000);
});

describe('says "No track found" above the cause', () => {
  test.each([
    ['only waypoints', '<gpx><wpt lat="1" lon="1"><name>Start</name></wpt></gpx>'],
    ['a route instead of a track', '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>'],
    ['first track in the file is empty', GPX.replace('<trk>', '<trk/><trk>')],
    ['only one point', createGpx(LINE.slice(0, 1))],
    ['no track, route or waypoint', '<gpx version="1.1"/>'],
    ['not GPX', '<kml><LineString><coordinates>1,1 2,2</coordinates></LineString></kml>'],
    ['The file is empty', '\n'],
  ])('%s', (cause, text) => {
    expect(getErrorMessage(text).split('\n')).toEqual([
      'No track found',
      expect.stringContaining(cause),
    ]);
  });
});

describe('names the cause', () => {
  test.each([
    [
      'a latitude out of range',
      GPX.replace('51.51', '151.51'),
      'point 2 has the latitude "151.51"',
    ],
    ['a longitude out of range', GPX.replace('-0.15', '-181'), 'point 1 has the longitude "-181"'],
    ['a decimal comma', GPX.replace('51.51', '51,51'), 'point 2 has the latitude "51,51"'],
    ['a blank coordinate', GPX.replace('51.51', ' '), 'point 2 has no latitude'],
    ['a point with no attributes', GPX.replace(FIRST_POINT, '<trkpt/>'), 'point 1 has no latitude'],
    ['an unclosed point', GPX.replace('/>', '>'), 'XML is damaged'],
    [
      'an entity declaration',
      GPX.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx'),
      'XML entity',
    ],
    ['a course under 200 m', createGpx(createStraightLine(199)), 'is 199 m long'],
    ['a course over 400 km', createGpx(createStraightLine(400_050)), 'is 400.1 km long'],
  ])('of %s', (_title, text, expectedCause) => {
    expect(getErrorMessage(text)).toContain(expectedCause);
  });
});

test('refuses a file that is truncated anywhere inside its root element', () => {
  for (let length = GPX.indexOf('<gpx ') + 5; length < GPX.length; length += 1) {
    expect(getErrorMessage(GPX.slice(0, length))).toContain('incomplete');
  }
});
