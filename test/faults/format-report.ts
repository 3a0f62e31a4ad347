import { markdownTable } from 'markdown-table';

import { FAULT_SCHEDULE } from './faults';
import type { WorkloadResult } from './workload';

export function formatReport(workload: WorkloadResult): string {
  const { acceptedIds, results, requests, recoveryTimesMs, durationMs } = workload;
  const countResults = (status: string) =>
    results.filter(({ inspection }) => inspection.status === status).length;
  const countRequests = (status: number | null) =>
    requests.filter((request) => request.status === status).length;

  const figures = {
    'Faults injected': FAULT_SCHEDULE.length,
    'Inspections accepted': acceptedIds.length,
    'Inspections done': countResults('done'),
    'Inspections failed': countResults('failed'),
    Requests: requests.length,
    'Responses with status 503': countRequests(503),
    'Connection failures': countRequests(null),
    'Jobs recovered from a killed worker': recoveryTimesMs.length,
    'Slowest recovery (s)': (Math.max(...recoveryTimesMs) / 1000).toFixed(1),
    'Duration (s)': Math.round(durationMs / 1000),
  };
  const rows = Object.entries(figures).map(([name, value]) => [name, String(value)]);
  return markdownTable([['Measure', 'Value'], ...rows], { align: ['l', 'r'] });
}
