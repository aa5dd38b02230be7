import { PARTNER_TYPES } from '@jemok/domain/sharedFields.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { partners } from '../db/schema/partners.js';
import { getPage } from './paging.js';
import { isInRegion, matchesSearchQuery, nameOrder, partnerColumns } from './partnerRepository.js';
import { getFirstRow } from './queryHelpers.js';

function followsPartner(id) {
  const cursorName = sql`(select name collate "C" from partners where id = ${id})`;
  return sql`(${nameOrder}, ${partners.id}) > (${cursorName}, ${id})`;
}

/** The whole directory, as the operator keeps it: also the partners that the app does not list. */
export function createPartnerDirectoryRepository(database) {
  return {
    search({ searchQuery = '', type, region, isActive, after }) {
      const condition = and(
        // The region indexes lead with the type, so the query names it even when it is any.
        inArray(partners.type, type ? [type] : PARTNER_TYPES),
        region ? isInRegion(region) : undefined,
        isActive ? partners.isActive : undefined,
        after ? followsPartner(after) : undefined,
        matchesSearchQuery(searchQuery),
      );
      const query = database.select(partnerColumns).from(partners).where(condition);
      return getPage(query.orderBy(nameOrder, partners.id), 'id');
    },

    listByExternalIds: (externalIds) =>
      database
        .select(partnerColumns)
        .from(partners)
        .where(sql`${partners.externalId} = any(${sql.param(externalIds)})`),

    /** Serializes directory writes, so that what a transaction has read stays current. */
    async lockDirectory() {
      await database.execute(sql`select pg_advisory_xact_lock(hashtext('partner_directory'))`);
    },

    update: (id, changes) =>
      getFirstRow(
        database.update(partners).set(changes).where(eq(partners.id, id)).returning(partnerColumns),
      ),

    /**
     * Inserts partners, or updates those with the same externalId; `isActive` is kept. They travel
     * as one JSON parameter, because the query builder would block the event loop on thousands.
     */
    async upsertMany(newPartners) {
      await database.execute(sql`
        insert into partners (
          external_id, type, name, address, region, lat, lng, phone, departments,
          accepts_auto_insurance, inpatient, outpatient, hours, weekly_hours
        )
        select * from json_to_recordset(${JSON.stringify(newPartners)}) as partner(
          "externalId" text, type partner_type, name text, address text, region text, lat float8,
          lng float8, phone text, departments text[], "acceptsAutoInsurance" boolean,
          inpatient boolean, outpatient boolean, hours text, "weeklyHours" jsonb
        )
        on conflict (external_id) do update set
          type = excluded.type, name = excluded.name, address = excluded.address,
          region = excluded.region, lat = excluded.lat, lng = excluded.lng, phone = excluded.phone,
          departments = excluded.departments,
          accepts_auto_insurance = excluded.accepts_auto_insurance,
          inpatient = excluded.inpatient, outpatient = excluded.outpatient,
          hours = excluded.hours, weekly_hours = excluded.weekly_hours`);
    },
  };
}
