import { loadQueueMetrics } from '@/lib/jobs/queue-metrics';
import { runDatabaseCommand } from '@/lib/process/run-database-command';

await runDatabaseCommand(async (database) => {
  console.log(JSON.stringify(await loadQueueMetrics(database), null, 2));
});
