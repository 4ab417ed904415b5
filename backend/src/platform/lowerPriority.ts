import type { ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

/** Threads inherit the priority, so call this before the child has started any. */
export function lowerPriority({ pid }: ChildProcess, nicenessIncrement: number): void {
  if (pid) setPriority(pid, Math.min(getPriority() + nicenessIncrement, constants.priority.PRIORITY_LOW));
}
