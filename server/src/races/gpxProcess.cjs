// The child process of `importGpx`: GPX on standard input, a `GpxResult` on standard output.
// It is CommonJS, which tsx starts in a third of the time that an ES module takes.
const { text } = require('node:stream/consumers');

const { readGpxTrack } = require('@chipless/core/gpx');

text(process.stdin).then((gpx) => process.stdout.write(JSON.stringify(readGpxTrack(gpx))));
