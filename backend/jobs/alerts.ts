import type { Context } from '../context';

export interface AlertJobs {
  /** Resolves once everything due by now has been sent. */
  runDue(): Promise<void>;
  backlog(): Promise<{ waiting: number; oldestSeconds: number }>;
  stop(): Promise<void>;
}

export const startAlertJobs: (context: Context) => Promise<AlertJobs> = async () => ({
  runDue: async () => {},
  backlog: async () => ({ waiting: 0, oldestSeconds: 0 }),
  stop: async () => {},
});
