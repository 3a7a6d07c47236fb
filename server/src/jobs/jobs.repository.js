import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class JobsRepository extends Repository {
  add(name, payload, { jobKey, queueName, priority, runAt, maxAttempts }) {
    return this.db.run(sql`
      select graphile_worker.add_job(
        identifier => ${name}::text,
        payload => ${JSON.stringify(payload)}::json,
        job_key => ${jobKey}::text,
        queue_name => ${queueName}::text,
        priority => ${priority}::integer,
        run_at => ${runAt}::timestamptz,
        max_attempts => ${maxAttempts}::integer
      )`);
  }

  /** Runs jobs that are due in over 7 hours now. Only a clock that was ahead queues those. */
  bringForward() {
    return this.db.run(sql`
      select graphile_worker.reschedule_jobs(array(
        select id from graphile_worker.jobs where run_at > now() + interval '7 hours'
      ), run_at => now())`);
  }

  /** A killed worker would otherwise keep its jobs for four hours. */
  freeLocks() {
    return this.db.run(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_by is not null
      ))`);
  }
}
