/** The organizer's input cannot become a course. `message` is shown to the organizer. */
export class CourseError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
