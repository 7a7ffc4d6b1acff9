import { XMLParser } from 'fast-xml-parser';

import type { LinePosition } from '../geo';
import { CourseError } from './CourseError';

const ROOT_START_PATTERN = /<([\w.-]+:)?gpx[\s/>]/;
const ROOT_END_PATTERN = /<\/([\w.-]+:)?gpx\s*>|<([\w.-]+:)?gpx(\s[^<>]*)?\/>/;
const MAX_DEGREES = { latitude: 90, longitude: 180 };
const MAX_QUOTED_LENGTH = 30;

/** The parser skips the content of these elements, which is most of a recorded file. */
const OPAQUE_ELEMENT_PATHS = [
  'gpx.metadata',
  'gpx.wpt',
  'gpx.rte',
  'gpx.extensions',
  'gpx.trk.extensions',
  'gpx.trk.trkseg.extensions',
  'gpx.trk.trkseg.trkpt',
];

type Attributes = Record<string, string | undefined>;

export interface GpxContent {
  /** The points of the first track, with its segments joined. */
  firstTrack: LinePosition[];
  trackCount: number;
  hasRoute: boolean;
  hasWaypoint: boolean;
}

function createInvalidGpxError(cause: string): CourseError {
  return new CourseError('invalid_gpx', `The GPX file cannot be read\n${cause}`);
}

function parseDegrees(
  axis: keyof typeof MAX_DEGREES,
  text: string | undefined,
  pointNumber: number,
): number {
  if (!text) throw createInvalidGpxError(`Track point ${pointNumber} has no ${axis}.`);
  const degrees = Number(text);
  const maxDegrees = MAX_DEGREES[axis];
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw createInvalidGpxError(
    `Track point ${pointNumber} has the ${axis} "${text.slice(0, MAX_QUOTED_LENGTH)}", which is not a number in the range -${maxDegrees} to ${maxDegrees}.`,
  );
}

/** Receives the elements in document order, each before its children. */
function addElement(content: GpxContent, name: string, attributes?: Attributes): void {
  if (name === 'trk') content.trackCount += 1;
  if (name === 'rte') content.hasRoute = true;
  if (name === 'wpt') content.hasWaypoint = true;
  if (name === 'trkpt' && content.trackCount === 1) {
    const pointNumber = content.firstTrack.length + 1;
    const lat = parseDegrees('latitude', attributes?.lat, pointNumber);
    const lng = parseDegrees('longitude', attributes?.lon, pointNumber);
    content.firstTrack.push([lng, lat]);
  }
}

export function isGpx(text: string): boolean {
  return ROOT_START_PATTERN.test(text);
}

/** Throws a `CourseError` when `text` is truncated or malformed. */
export function parseGpx(text: string): GpxContent {
  if (text.includes('<!ENTITY')) {
    throw createInvalidGpxError('It declares an XML entity, which GPX does not use.');
  }
  // The parser accepts a document that ends between two tags.
  if (!ROOT_END_PATTERN.test(text)) {
    throw createInvalidGpxError('It is incomplete: its end is cut off. Export it again.');
  }

  const content: GpxContent = {
    firstTrack: [],
    trackCount: 0,
    hasRoute: false,
    hasWaypoint: false,
  };
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    // Unlike `removeNSPrefix`, this does not also split the name of every attribute.
    transformTagName: (name) => name.slice(name.indexOf(':') + 1),
    processEntities: false,
    jPath: false,
    stopNodes: OPAQUE_ELEMENT_PATHS,
    // Discarding each element halves the time and memory that a document tree would take.
    updateTag: (name, _path, attributes) => {
      addElement(content, name, attributes);
      return false;
    },
  });
  try {
    parser.parse(text);
  } catch (error) {
    if (error instanceof CourseError) throw error;
    throw createInvalidGpxError('Its XML is damaged. Export it again.');
  }
  return content;
}
