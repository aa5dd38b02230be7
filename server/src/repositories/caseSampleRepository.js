import { and, between, eq, sql } from 'drizzle-orm';
import { caseTotalCounts } from '../db/schema/caseSamples.js';

/** A `band` is `{ grade, minDays, maxDays }`, with both bounds inclusive. */
export function createCaseSampleRepository(database) {
  const countTotalsQuery = database
    .select({
      total: caseTotalCounts.total,
      count: sql`sum(${caseTotalCounts.count})::integer`,
    })
    .from(caseTotalCounts)
    .where(
      and(
        eq(caseTotalCounts.grade, sql.placeholder('grade')),
        between(
          caseTotalCounts.hospitalDays,
          sql.placeholder('minDays'),
          sql.placeholder('maxDays'),
        ),
      ),
    )
    .groupBy(caseTotalCounts.total)
    .orderBy(caseTotalCounts.total)
    .prepare('count_case_totals');

  return {
    /** Stores the samples and counts their totals in one statement. */
    async insertMany(samples) {
      await database.execute(sql`
        with inserted as (
          insert into case_samples (grade, hospital_days, outpatient_visits, total, created_month)
          select * from json_to_recordset(${JSON.stringify(samples)}) as sample(
            grade smallint, "hospitalDays" smallint, "outpatientVisits" smallint,
            total bigint, "createdMonth" text
          )
          returning grade, hospital_days, total
        )
        insert into case_total_counts (grade, hospital_days, total, count)
        select grade, hospital_days, total, count(*) from inserted group by 1, 2, 3
        on conflict (grade, hospital_days, total)
        do update set count = case_total_counts.count + excluded.count`);
    },

    /** Returns `{ total, count }` for each distinct total in the band, lowest first. */
    countTotals: (band) => countTotalsQuery.execute(band),

    /**
     * Lists the samples nearest in hospital days, then in visits. Ties go by the random id, which
     * favours no total and reveals no insertion order. For each day of the band, the index is read
     * outwards from `visits` in both directions, so the cost does not grow with the table.
     */
    async listClosest({ grade, minDays, maxDays }, { days, visits, limit }) {
      const { rows } = await database.execute(sql`
        select grade, hospital_days as "hospitalDays", outpatient_visits as "outpatientVisits",
          total::float8
        from generate_series(${minDays}::integer, ${maxDays}::integer) as day,
        lateral (
          (select id, grade, hospital_days, outpatient_visits, total from case_samples
            where grade = ${grade} and hospital_days = day and outpatient_visits >= ${visits}
            order by outpatient_visits, id limit ${limit})
          union all
          (select id, grade, hospital_days, outpatient_visits, total from case_samples
            where grade = ${grade} and hospital_days = day and outpatient_visits < ${visits}
            order by outpatient_visits desc, id desc limit ${limit})
        ) as candidate
        order by abs(hospital_days - ${days}), abs(outpatient_visits - ${visits}), id
        limit ${limit}`);
      return rows;
    },
  };
}
