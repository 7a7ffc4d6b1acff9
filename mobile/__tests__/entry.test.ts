import { LOCATION_TASK_NAME } from '../src/native/locationTask';
import { os } from '../test/os';

jest.mock('../App', () => ({ App: () => null }));

test('the entry file defines the location task before anything renders', () => {
  jest.requireActual('../index');

  expect([...os.process.definedTasks.keys()]).toEqual([LOCATION_TASK_NAME]);
});
