import { sql } from "drizzle-orm";
import type { Database } from "../adapters/database/database";

export interface Table {
  name: string;
  /** The columns that take a value, quoted and joined with commas. */
  columns: string;
  holdsFiles: boolean;
}

export interface ForeignKey {
  dropStatement: string;
  addStatement: string;
}

/** Read from the database itself, so that a new table is backed up with no change here. */
export function tablesOf(database: Database): Promise<Table[]> {
  return database.rows(sql`
    select relname as name,
           string_agg(quote_ident(attname), ', ' order by attnum) as columns,
           bool_or(atttypid = 'bytea'::regtype) as "holdsFiles"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
}

export function sequencesOf(database: Database): Promise<{ name: string; value: string }[]> {
  return database.rows(sql`
    select sequencename as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null`);
}

export function foreignKeysOf(database: Database): Promise<ForeignKey[]> {
  return database.rows(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "dropStatement",
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
             as "addStatement"
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
}
