/** A run that the server refused is still queued, so its track is still on the phone. */
export class RefusedUploadError extends Error {
  constructor(runId: string) {
    super(`Run ${runId} was refused by the server and is still queued`);
  }
}
