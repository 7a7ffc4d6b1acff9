import { EventEmitter } from 'node:events';
import { setImmediate as waitForMacrotask } from 'node:timers/promises';

import { type AppStateStatus, Platform } from 'react-native';

export interface TaskEvent {
  data: unknown;
  error: { code: number; message: string } | null;
}

export type TaskExecutor = (event: TaskEvent & { executionInfo: object }) => Promise<unknown>;

/** One run of the app's process. Once it is killed, nothing resumes its JavaScript. */
export class AppProcess {
  isRunning = true;
  readonly definedTasks = new Map<string, TaskExecutor>();
  /** The native work that takes more than microtasks. The phone is idle when there is none. */
  readonly pendingOperations = new Set<Promise<unknown>>();
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  constructor(public appState: AppStateStatus) {}

  kill(): void {
    this.isRunning = false;
    this.emitter.removeAllListeners();
  }

  /** Runs `operation` as a native method, which neither starts nor settles in a dead process. */
  callNative<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (!this.isRunning) return;
      (async () => operation())().then(
        (result) => this.isRunning && resolve(result),
        (error) => this.isRunning && reject(error),
      );
    });
  }

  trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    this.pendingOperations.add(operation);
    return operation.finally(() => this.pendingOperations.delete(operation));
  }

  /** Returns the function that removes `listener`. */
  addListener(eventName: string, listener: (value: any) => void): () => void {
    this.emitter.on(eventName, listener);
    return () => this.emitter.off(eventName, listener);
  }

  emitEvent(eventName: string, value?: unknown): void {
    this.emitter.emit(eventName, value);
  }

  setAppState(appState: AppStateStatus): void {
    if (appState === this.appState) return;
    this.appState = appState;
    this.emitEvent('appState:change', appState);
  }

  moveToBackground(): void {
    if (Platform.OS === 'ios' && this.appState === 'active') this.setAppState('inactive');
    this.setAppState('background');
  }

  /** A system prompt covers the app, and its answer arrives before the app is active again. */
  async showPrompt(): Promise<void> {
    this.setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
    await this.trackOperation(waitForMacrotask());
    void this.trackOperation(waitForMacrotask().then(() => this.setAppState('active')));
  }
}
