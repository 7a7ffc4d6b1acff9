// The child process of `importGpx`: GPX on standard input, a `GpxResult` on standard output.
import { text } from 'node:stream/consumers';

import { readGpxTrack } from '@chipless/core/gpx';

process.stdout.write(JSON.stringify(readGpxTrack(await text(process.stdin))));
