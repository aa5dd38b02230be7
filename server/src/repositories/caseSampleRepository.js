import { SIMILAR_CASE_DAY_RADIUS } from '@jemok/domain/limits.js';
import { sql } from 'drizzle-orm';

function generateBandDays(centerDays) {
  const radius = sql`${SIMILAR_CASE_DAY_RADIUS}::integer`;
  return sql`generate_series(greatest(${centerDays} - ${radius}, 0), ${centerDays} + ${radius})`;
}

/** A band, `{ grade, days }`, holds that grade's samples within SIMILAR_CASE_DAY_RADIUS days. */
export function createCaseSampleRepository(database) {
  return {
    /** Also counts the totals, in key order so that concurrent inserts cannot deadlock. */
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
        select grade, day, total, count(*)
        from inserted, ${generateBandDays(sql`hospital_days`)} as day
        group by 1, 2, 3 order by 1, 2, 3
        on conflict (grade, hospital_days, total)
        do update set count = case_total_counts.count + excluded.count`);
    },

    /** Returns `{ total, count }` for each distinct total in the band, lowest first. */
    async countTotals({ grade, days }) {
      // A busy band has thousands of totals, which parse ten times faster as JSON than as rows.
      const { rows } = await database.execute(sql`
        select coalesce(to_json(array_agg(total)), '[]') as totals, to_json(array_agg(count)) as counts
        from case_total_counts where grade = ${grade} and hospital_days = ${days}`);
      const [{ totals, counts }] = rows;
      return totals
        .map((total, index) => ({ total, count: counts[index] }))
        .sort((first, second) => first.total - second.total);
    },

    /**
     * Lists the samples nearest in hospital days, then in visits. Ties go by the random id, which
     * favours no total and reveals no insertion order. For each day of the band, the index is read
     * outwards from `visits` in both directions, so the cost does not grow with the table.
     */
    async listClosest({ grade, days }, { visits, limit }) {
      const { rows } = await database.execute(sql`
        select grade, hospital_days as "hospitalDays", outpatient_visits as "outpatientVisits",
          total::float8
        from ${generateBandDays(sql`${days}::integer`)} as day,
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
