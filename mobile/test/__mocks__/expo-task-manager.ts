import { os } from '../os';
import type { TaskExecutor } from '../os/appProcess';

export function defineTask(taskName: string, executor: TaskExecutor) {
  os.process.definedTasks.set(taskName, executor);
}
